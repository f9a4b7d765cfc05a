import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { TextField } from '../../../components/TextField';
import { MAX_LENGTH } from '../../../domain/limits';
import { type BlockEditorProps, BlockFormSheet } from '../BlockFormSheet';
import { BLANK_ITEM, checklistFormSchema } from './checklistForm';
import { ChecklistItemFields } from './ChecklistItemFields';

export function ChecklistEditor({ params, initialPayload }: BlockEditorProps<'checklist'>) {
  const form = useForm({
    resolver: zodResolver(checklistFormSchema),
    defaultValues: {
      title: initialPayload?.title ?? '',
      items: initialPayload?.items.length ? initialPayload.items : [BLANK_ITEM],
    },
  });

  return (
    <BlockFormSheet
      params={params}
      kind="checklist"
      form={form}
      createDraft={payload => ({ kind: 'checklist', payload })}>
      <TextField
        control={form.control}
        name="title"
        label="Title (optional)"
        placeholder="What to pack"
        lengthLimit={MAX_LENGTH.checklistTitle}
        autoFocus={!initialPayload}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('items.0.text')}
      />
      <ChecklistItemFields form={form} />
    </BlockFormSheet>
  );
}
