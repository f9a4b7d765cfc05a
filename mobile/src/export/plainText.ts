import { type Formatter, joinMetadata } from '../domain/formatting';
import { formatCoordinates } from '../domain/geo';
import type { ChecklistItem } from '../domain/payloads';
import type { Block } from '../domain/records';
import { EMPTY_PLAN_TEXT, type Outline, type OutlineEntry, type OutlineSection } from './outline';

/** Builds a message for a chat: it uses no markup, and no alignment that needs a monospace font. */
export function buildPlainText(
  { trip, subtitle, sections }: Outline,
  formatter: Formatter,
): string {
  const heading = joinParts([joinParts([trip.coverEmoji, trip.title], ' '), subtitle], '\n');
  const body = sections.map(section => formatSection(section, formatter)).join('\n\n');
  return `${heading}\n\n${body || EMPTY_PLAN_TEXT}`;
}

function formatSection({ title, subtitle, entries }: OutlineSection, formatter: Formatter): string {
  return `━━ ${joinMetadata(title, subtitle)} ━━\n\n${formatEntries(entries, formatter)}`;
}

export function formatEntries(entries: readonly OutlineEntry[], formatter: Formatter): string {
  const paragraphs = entries.map(({ block, sourceDay }) =>
    joinParts([sourceDay && `📌 ${sourceDay}`, formatBlock(block, formatter)], '\n'),
  );
  return joinParts(paragraphs, '\n\n') || EMPTY_PLAN_TEXT;
}

export function formatBlock({ kind, payload }: Block, formatter: Formatter): string {
  switch (kind) {
    case 'text':
      return payload.body;
    case 'checklist': {
      const itemLines = payload.items.map(item => `${getCheckboxGlyph(item)} ${item.text}`);
      return joinParts([payload.title, ...itemLines], '\n');
    }
    case 'location':
      return joinParts(
        [`📍 ${payload.name}`, payload.address, formatCoordinates(payload), payload.note],
        '\n',
      );
    case 'link':
      return `🔗 ${joinParts([payload.title, payload.url], '\n')}`;
    case 'time':
      return joinMetadata(formatter.formatTimeRange(payload), payload.text);
    case 'phone':
      return `📞 ${joinParts([payload.label, payload.number], ': ')}`;
    case 'image':
      return `📷 ${joinParts(['Image', payload.caption], ': ')}`;
  }
}

export function getCheckboxGlyph({ done }: ChecklistItem): string {
  return done ? '☑' : '☐';
}

function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
