import { type Formatter, joinMetadata } from './formatting';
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

/** The kind with its main detail: "Checklist · 1 of 3 done" or "Time · 14:00 – 15:30". */
export function formatBlockSummary({ kind, payload }: BlockContent, formatter: Formatter): string {
  return joinMetadata(
    BLOCK_KIND_LABELS[kind],
    kind === 'checklist' && `${formatChecklistProgress(payload.items)} done`,
    kind === 'time' && formatter.formatTimeRange(payload),
  );
}

/** "Edited by you · 3 Jun, 14:00", or `null` if the trip is private or the editor is unknown. */
export function formatLastEdit(
  { trip, members, sync }: TripDocument,
  { updatedBy, updatedAt }: Block,
  formatter: Formatter,
): string | null {
  if (!trip.isShared || updatedBy === null) {
    return null;
  }
  const member = members.find(({ userId }) => userId === updatedBy);
  const name = updatedBy === sync.accountId ? 'you' : (member?.displayName ?? 'a former member');
  return joinMetadata(`Edited by ${name}`, formatter.formatTimestamp(updatedAt));
}
