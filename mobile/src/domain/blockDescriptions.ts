import { getLinkHost } from './links';
import type { BlockContent, BlockKind, ChecklistItem } from './payloads';
import type { Block } from './records';
import { truncateText } from './text';
import type { TripDocument } from './tripDocument';

const MAX_TITLE_LENGTH = 80;

export const BLOCK_KIND_LABELS: Record<BlockKind, string> = {
  text: 'Text',
  checklist: 'Checklist',
  location: 'Location',
  link: 'Link',
  time: 'Time',
  phone: 'Phone',
  image: 'Image',
};

/** Names a block in one short line, or by its kind if it has no text. */
export function formatBlockTitle(block: BlockContent): string {
  const [firstLine = ''] = (getMainText(block) ?? '').trim().split(/[\r\n]/, 1);
  const title = truncateText(firstLine, MAX_TITLE_LENGTH);
  const ellipsis = title === firstLine ? '' : '…';
  return title.trimEnd() + ellipsis || BLOCK_KIND_LABELS[block.kind];
}

function getMainText({ kind, payload }: BlockContent): string | null {
  switch (kind) {
    case 'text':
      return payload.body;
    case 'checklist':
      return payload.title;
    case 'location':
      return payload.name;
    case 'link':
      return payload.title ?? getLinkHost(payload.url);
    case 'time':
      return payload.text;
    case 'phone':
      return payload.label ?? payload.number;
    case 'image':
      return payload.caption;
  }
}

/** "1 of 3" */
export function formatChecklistProgress(items: readonly ChecklistItem[]): string {
  return `${items.filter(item => item.done).length} of ${items.length}`;
}

/** Names who last edited a shared block: a member, "you", or `null` if that is unknown. */
export function getLastEditorName(document: TripDocument, block: Block): string | null {
  if (!document.trip.isShared || block.updatedBy === null) {
    return null;
  }
  if (block.updatedBy === document.sync.accountId) {
    return 'you';
  }
  const editor = document.members.find(member => member.userId === block.updatedBy);
  return editor?.displayName ?? 'a former member';
}
