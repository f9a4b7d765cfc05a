import { zodResolver } from '@hookform/resolvers/zod';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Field } from '../../components/Field';
import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { toCalendarDate } from '../../domain/dates';
import { copyTrip } from '../../domain/edits/tripCreation';
import { MAX_LENGTH } from '../../domain/limits';
import { type Block, tripSchema } from '../../domain/records';
import { truncateText } from '../../domain/text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { DateField } from './DateField';
import { titleSchema } from './formSchemas';

const TITLE_SUFFIX = ' copy';

const CHECKLIST_OPTIONS = [
  { value: false, label: 'Keep checks' },
  { value: true, label: 'Uncheck all' },
];

const formSchema = z.object({
  title: titleSchema,
  startDate: tripSchema.shape.startDate,
  shouldUncheck: z.boolean(),
});

function buildCopyTitle(title: string): string {
  return truncateText(title, MAX_LENGTH.tripTitle - TITLE_SUFFIX.length) + TITLE_SUFFIX;
}

function isAwaitingDownload(block: Block): boolean {
  return block.kind === 'image' && !block.payload.localUri && block.payload.remotePath !== null;
}

export function DuplicateTripScreen({ route }: ScreenProps<'DuplicateTrip'>) {
  const { tripStore, services } = useRuntime();
  const navigation = useAppNavigation();
  const source = useTripDocument(route.params.tripId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: source ? buildCopyTitle(source.trip.title) : '',
      startDate: null,
      shouldUncheck: false,
    },
  });
  const { control } = form;
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: shouldUncheck } = useController({ control, name: 'shouldUncheck' });

  const submitForm = useFormSubmit(form, options => {
    if (!source) {
      showToast('This trip is no longer on this device');
      return false;
    }
    const tripId = tripStore.addTrip(context => copyTrip(source, options, context));
    navigation.popTo('Main', { screen: 'TripDetail', params: { tripId } });
    showToast('Trip duplicated. This is your copy.');
    return true;
  });

  return (
    <FormSheet title="Duplicate trip" onSave={submitForm}>
      <TextField
        control={control}
        name="title"
        label="Title"
        lengthLimit={MAX_LENGTH.tripTitle}
        autoComplete="off"
        enterKeyHint="done"
        autoFocus
      />
      <DateField
        label="New start date"
        date={startDate.value}
        suggestedDate={toCalendarDate(services.getNow())}
        placeholder="Optional"
        hint={startDate.value ? 'The whole plan moves to start on this date.' : undefined}
        onChange={startDate.onChange}
      />
      {source?.blocks.some(block => block.kind === 'checklist') && (
        <Field label="Checklists">
          <SegmentedControl
            label="Checklists"
            options={CHECKLIST_OPTIONS}
            value={shouldUncheck.value}
            isMuted
            onChange={shouldUncheck.onChange}
          />
        </Field>
      )}
      {source?.trip.isShared && (
        <Notice icon={Lock} tone="neutral" message="The copy is private. Members won't see it." />
      )}
      {source?.blocks.some(isAwaitingDownload) && (
        <Notice
          icon={ImageOff}
          message="Some images haven't downloaded yet. Wait for them, or the copy won't have them."
        />
      )}
    </FormSheet>
  );
}
