import { dequal } from 'dequal';
import { useRef } from 'react';

import { type GeoPoint, getDistanceMeters } from '../../../domain/geo';
import { useServices } from '../../../hooks/useRuntime';
import { type LocationForm, parsePoint } from './locationForm';

/** A pin that moves less than this is being corrected, and keeps the name that it was chosen by. */
const MAX_CORRECTION_METERS = 250;
const LABEL_FIELDS = ['name', 'address'] as const;
const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

export interface PlaceChoice {
  point: GeoPoint;
  /** Absent for a bare point, which the geocoder then names. */
  name?: string;
  address?: string;
}

/**
 * Returns a function that puts a choice into `form`. It never replaces a name or an address that
 * the user has typed, and replaces a saved one only if the choice has a name.
 */
export function usePlaceChoice(form: LocationForm): (choice: PlaceChoice) => Promise<void> {
  const { geocoder } = useServices();
  const suggestedLabels = useRef({ name: '', address: '' });
  const lastNamedPoint = useRef<GeoPoint>(null);

  function suggestLabels(labels: { name: string; address: string }, canReplaceSaved: boolean) {
    for (const field of LABEL_FIELDS) {
      const value = form.getValues(field);
      const isSaved = value === form.formState.defaultValues?.[field];
      if (
        !value.trim() ||
        value === suggestedLabels.current[field] ||
        (canReplaceSaved && isSaved)
      ) {
        form.setValue(field, labels[field], SET_OPTIONS);
      }
    }
    suggestedLabels.current = labels;
  }

  return async function choosePlace({ point, name, address = '' }) {
    form.setValue('lat', String(point.lat), SET_OPTIONS);
    form.setValue('lng', String(point.lng), SET_OPTIONS);
    if (name) {
      lastNamedPoint.current = point;
      suggestLabels({ name, address }, true);
      return;
    }
    if (
      lastNamedPoint.current &&
      getDistanceMeters(lastNamedPoint.current, point) < MAX_CORRECTION_METERS
    ) {
      return;
    }
    lastNamedPoint.current = null;
    suggestLabels({ name: '', address: '' }, false);
    const place = await geocoder.findNearestPlace(point).catch(() => null);
    if (place && dequal(point, parsePoint(form.getValues()))) {
      suggestLabels({ name: place.name, address: place.region }, false);
    }
  };
}
