import type { BlockDraft } from '../../src/domain/payloads';

export type SampleBlock = BlockDraft & { isPinned?: boolean };

export interface SampleTrip {
  /** Fixed, because it chooses the cover colour. */
  id: string;
  title: string;
  coverEmoji: string;
  /** Days from today to the first day, or `null` for a trip without dates. */
  startDayOffset: number | null;
  tripInfo: SampleBlock[];
  days: { label: string; blocks: SampleBlock[] }[];
}

export function buildText(body: string): SampleBlock {
  return { kind: 'text', payload: { body } };
}

/** The first `doneCount` of `texts` are checked. */
export function buildChecklist(title: string, texts: string[], doneCount: number): SampleBlock {
  const items = texts.map((text, index) => ({ text, done: index < doneCount }));
  return { kind: 'checklist', payload: { title, items } };
}

export function buildLocation(
  name: string,
  [lat, lng]: [number, number],
  address: string,
  note: string | null = null,
): SampleBlock {
  return { kind: 'location', payload: { name, lat, lng, address, note } };
}

export function buildLink(title: string, url: string): SampleBlock {
  return { kind: 'link', payload: { title, url } };
}

export function buildTime(start: string, end: string | null, text: string): SampleBlock {
  return { kind: 'time', payload: { start, end, text } };
}

export function buildPhone(label: string, number: string): SampleBlock {
  return { kind: 'phone', payload: { label, number } };
}

export function pinBlock(block: SampleBlock): SampleBlock {
  return { ...block, isPinned: true };
}
