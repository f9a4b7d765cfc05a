import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { TextField } from '../../../components/TextField';
import type { GeoPoint } from '../../../domain/geo';
import { MAX_LENGTH } from '../../../domain/limits';
import { FALLBACK_LOCATION_NAME } from '../../../domain/locations';
import type { BlockDraft } from '../../../domain/payloads';
import { useServices } from '../../../hooks/useRuntime';
import { useTripDocument } from '../../../hooks/useTripDocument';
import { useAppNavigation } from '../../../navigation/routes';
import { PLACE_ZOOM } from '../../../services/mapView';
import { type BlockEditorProps, BlockFormSheet } from '../BlockFormSheet';
import {
  locationFormSchema,
  type LocationValues,
  parsePoint,
  toLocationInput,
} from './locationForm';
import { PlaceSearch } from './PlaceSearch';
import { PointActions } from './PointActions';
import { PointField } from './PointField';
import { findTripArea } from './tripArea';
import { usePlaceChoice } from './usePlaceChoice';

const WORLD_CAMERA = { center: { lat: 30, lng: 10 }, zoom: 1 };

export function LocationEditor({ params, initialPayload }: BlockEditorProps<'location'>) {
  const navigation = useAppNavigation();
  const { geocoder, MapView } = useServices();
  const document = useTripDocument(params.tripId);
  const { dayId } = params.mode === 'edit' ? params.block : params;
  const [tripArea] = useState(async () =>
    document ? findTripArea(geocoder, document, dayId) : null,
  );
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: toLocationInput(initialPayload),
  });
  const choosePlace = usePlaceChoice(form);

  const applyPickedPoint = useEffectEvent((point: GeoPoint) => void choosePlace({ point }));
  useEffect(() => {
    if (params.pickedPoint) {
      applyPickedPoint(params.pickedPoint);
    }
  }, [params.pickedPoint]);

  async function openPicker(point = parsePoint(form.getValues())) {
    Keyboard.dismiss();
    const camera = point ? { center: point, zoom: PLACE_ZOOM } : ((await tripArea) ?? WORLD_CAMERA);
    // The user may have left while the location or `tripArea` was being found.
    if (navigation.isFocused()) {
      navigation.navigate('MapPicker', { editorParams: params, camera, point });
    }
  }

  async function findPointName(point: GeoPoint): Promise<string> {
    const place = await geocoder.findNearestPlace(point).catch(() => null);
    return place?.name ?? FALLBACK_LOCATION_NAME;
  }

  async function createDraft(values: LocationValues): Promise<BlockDraft> {
    const name = values.name ?? (await findPointName(values));
    return { kind: 'location', payload: { ...values, name } };
  }

  return (
    <BlockFormSheet
      params={params}
      kind="location"
      form={form}
      isBusy={form.formState.isSubmitting}
      createDraft={createDraft}>
      <PlaceSearch tripArea={tripArea} autoFocus={!initialPayload} onChoose={choosePlace} />
      <PointField form={form} onPickPoint={() => void openPicker()} />
      <PointActions
        onPickPoint={() => void openPicker()}
        onLocated={point => void (MapView ? openPicker(point) : choosePlace({ point }))}
      />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Our hotel"
        lengthLimit={MAX_LENGTH.locationName}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label="Address (optional)"
        placeholder="Street and number"
        lengthLimit={MAX_LENGTH.locationAddress}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Opening hours, a door code…"
        lengthLimit={MAX_LENGTH.locationNote}
        multiline
      />
    </BlockFormSheet>
  );
}
