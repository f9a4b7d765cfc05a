import { useMemo } from 'react';

import { parsePastedText } from '../../domain/pastedText';
import type { BlockDraft, BlockKind } from '../../domain/payloads';
import type { BlockEditorParams, ScreenProps } from '../../navigation/routes';
import { ChecklistEditor } from './checklist/ChecklistEditor';
import { ImageEditor } from './image/ImageEditor';
import { LinkEditor } from './LinkEditor';
import { LocationEditor } from './location/LocationEditor';
import { PhoneEditor } from './PhoneEditor';
import { TextEditor } from './TextEditor';
import { TimeEditor } from './TimeEditor';

export function BlockEditorScreen({ route: { params } }: ScreenProps<'BlockEditor'>) {
  // Quick taps on two blocks change the params of one route, and each block needs its own form.
  return (
    <BlockEditor key={params.mode === 'edit' ? params.block.id : params.mode} params={params} />
  );
}

function BlockEditor({ params }: { params: BlockEditorParams }) {
  const { kind, payload } = useMemo(() => getInitialContent(params), [params]);

  switch (kind) {
    case 'text':
      return <TextEditor params={params} initialPayload={payload} />;
    case 'checklist':
      return <ChecklistEditor params={params} initialPayload={payload} />;
    case 'location':
      return <LocationEditor params={params} initialPayload={payload} />;
    case 'link':
      return <LinkEditor params={params} initialPayload={payload} />;
    case 'time':
      return <TimeEditor params={params} initialPayload={payload} />;
    case 'phone':
      return <PhoneEditor params={params} initialPayload={payload} />;
    case 'image':
      return <ImageEditor params={params} initialPayload={payload} />;
  }
}

function getInitialContent(
  params: BlockEditorParams,
): BlockDraft | { kind: BlockKind; payload?: undefined } {
  switch (params.mode) {
    case 'add':
      return { kind: params.kind };
    case 'edit':
      return params.block;
    case 'paste':
      return params.content.type === 'text'
        ? parsePastedText(params.content.text)
        : { kind: 'image' };
  }
}
