import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TextField } from '../../components/TextField';
import { MAX_LENGTH } from '../../domain/limits';
import { payloadSchemas } from '../../domain/payloads';
import { type BlockEditorProps, BlockFormSheet } from './BlockFormSheet';

const formSchema = payloadSchemas.text.refine(({ body }) => body.trim() !== '', {
  path: ['body'],
  error: 'Write something first',
});

export function TextEditor({ params, initialPayload }: BlockEditorProps<'text'>) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: initialPayload?.body ?? '' },
  });

  return (
    <BlockFormSheet
      params={params}
      kind="text"
      form={form}
      createDraft={payload => ({ kind: 'text', payload })}>
      <TextField
        control={form.control}
        name="body"
        label="Note"
        placeholder="A tip, an idea, a booking reference…"
        lengthLimit={MAX_LENGTH.textBody}
        multiline
        autoFocus
        style={styles.input}
      />
    </BlockFormSheet>
  );
}

const styles = StyleSheet.create({
  // Longer text scrolls inside the input, so its error and counter stay above the keyboard.
  input: { minHeight: 180, maxHeight: 280 },
});
