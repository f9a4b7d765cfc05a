import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '../../components/TextField';
import { MAX_LENGTH } from '../../domain/limits';
import { payloadSchemas } from '../../domain/payloads';
import { normalizePhoneNumber } from '../../domain/phoneNumbers';
import { type BlockEditorProps, BlockFormSheet } from './BlockFormSheet';
import { buildNormalizedTextSchema, buildOptionalTextSchema } from './formSchemas';

const formSchema = z.object({
  number: buildNormalizedTextSchema(normalizePhoneNumber, payloadSchemas.phone.shape.number),
  label: buildOptionalTextSchema(payloadSchemas.phone.shape.label),
});

export function PhoneEditor({ params, initialPayload }: BlockEditorProps<'phone'>) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { number: initialPayload?.number ?? '', label: initialPayload?.label ?? '' },
  });

  return (
    <BlockFormSheet
      params={params}
      kind="phone"
      form={form}
      createDraft={payload => ({ kind: 'phone', payload })}>
      <TextField
        control={form.control}
        name="number"
        label="Phone number"
        placeholder="With its country code"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <TextField
        control={form.control}
        name="label"
        label="Label (optional)"
        placeholder="Hotel front desk"
        lengthLimit={MAX_LENGTH.phoneLabel}
        enterKeyHint="done"
      />
    </BlockFormSheet>
  );
}
