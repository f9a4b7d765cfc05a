import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { PickerField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { ClockTime } from '../../domain/dates';
import { MAX_LENGTH } from '../../domain/limits';
import { listBlocks } from '../../domain/ordering';
import { payloadSchemas } from '../../domain/payloads';
import { suggestEndTime, suggestStartTime } from '../../domain/timeSuggestions';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { type BlockEditorProps, BlockFormSheet } from './BlockFormSheet';

type TimeFieldName = 'start' | 'end';

export function TimeEditor({ params, initialPayload }: BlockEditorProps<'time'>) {
  const { services, formatter, tripStore } = useRuntime();
  const [defaultValues] = useState(() => {
    const document = tripStore.getDocument(params.tripId);
    const blocks = document && params.mode === 'add' ? listBlocks(document, params.dayId) : [];
    return initialPayload ?? { start: suggestStartTime(blocks), end: null, text: '' };
  });
  const form = useForm({ resolver: zodResolver(payloadSchemas.time), defaultValues });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const [activeField, setActiveField] = useState<TimeFieldName | null>(
    initialPayload ? null : 'start',
  );
  const { errors, isSubmitted } = form.formState;

  function setTime(name: TimeFieldName, time: ClockTime | null): void {
    form.setValue(name, time, { shouldDirty: true });
    if (isSubmitted) {
      void form.trigger('end');
    }
  }

  function togglePicker(name: TimeFieldName): void {
    if (name === 'end' && end === null) {
      setTime('end', suggestEndTime(start));
    }
    setActiveField(activeField === name ? null : name);
  }

  function clearEnd(): void {
    setTime('end', null);
    setActiveField(null);
  }

  return (
    <BlockFormSheet
      params={params}
      kind="time"
      form={form}
      createDraft={payload => ({
        kind: 'time',
        payload: { ...payload, text: payload.text.trim() },
      })}>
      <View style={styles.times}>
        <View style={styles.fields}>
          <PickerField
            label="Start"
            text={formatter.formatTime(start)}
            textVariant="time"
            placeholder="Choose"
            isActive={activeField === 'start'}
            onPress={() => togglePicker('start')}
          />
          <PickerField
            label="End (optional)"
            text={end && formatter.formatTime(end)}
            textVariant="time"
            placeholder="No end"
            isActive={activeField === 'end'}
            hasError={Boolean(errors.end)}
            onPress={() => togglePicker('end')}
            onClear={clearEnd}
          />
        </View>
        <FieldError message={errors.end?.message} />
        {errors.end && (
          <Text variant="secondary" color="textSecondary">
            For an overnight plan, leave the end empty.
          </Text>
        )}
      </View>
      {activeField && (
        <services.DateTimePicker
          key={activeField}
          mode="time"
          accessibilityLabel={activeField === 'start' ? 'Start time' : 'End time'}
          value={activeField === 'start' ? start : (end ?? start)}
          onChange={time => setTime(activeField, time)}
          onClose={() => setActiveField(null)}
        />
      )}
      <TextField
        control={form.control}
        name="text"
        label="What's happening"
        placeholder="Lunch at the market"
        lengthLimit={MAX_LENGTH.timeText}
        multiline
        onFocus={() => setActiveField(null)}
      />
    </BlockFormSheet>
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
