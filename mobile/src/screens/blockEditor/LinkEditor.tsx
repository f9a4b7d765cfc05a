import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '../../components/TextField';
import { MAX_LENGTH } from '../../domain/limits';
import { normalizeLinkUrl } from '../../domain/links';
import { payloadSchemas } from '../../domain/payloads';
import { type BlockEditorProps, BlockFormSheet } from './BlockFormSheet';
import { buildNormalizedTextSchema, buildOptionalTextSchema } from './formSchemas';

const formSchema = z.object({
  url: buildNormalizedTextSchema(normalizeLinkUrl, payloadSchemas.link.shape.url),
  title: buildOptionalTextSchema(payloadSchemas.link.shape.title),
});

export function LinkEditor({ params, initialPayload }: BlockEditorProps<'link'>) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { url: initialPayload?.url ?? '', title: initialPayload?.title ?? '' },
  });

  return (
    <BlockFormSheet
      params={params}
      kind="link"
      form={form}
      createDraft={payload => ({ kind: 'link', payload })}>
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        placeholder="example.com/tickets"
        lengthLimit={MAX_LENGTH.linkUrl}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <TextField
        control={form.control}
        name="title"
        label="Title (optional)"
        placeholder="Museum tickets"
        lengthLimit={MAX_LENGTH.linkTitle}
        enterKeyHint="done"
      />
    </BlockFormSheet>
  );
}
