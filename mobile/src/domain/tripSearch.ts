import { listNumberedDays, type NumberedDay } from './dayDescriptions';
import { joinMetadata } from './formatting';
import { groupBlocksByDay } from './ordering';
import type { Block, Trip } from './records';
import { normalizeSearchText } from './searchText';
import { INVISIBLE_CHARACTERS } from './text';
import type { TripDocument } from './tripDocument';

/** A trip's title, a day's label, or a block of a day or of Trip Info. */
export interface SearchEntry {
  id: string;
  trip: Trip;
  day: NumberedDay | undefined;
  block: Block | undefined;
  text: string;
  normalizedText: string;
}

/** Lists the titles of `documents`, and then each trip's labels and blocks in display order. */
export function buildSearchIndex(documents: readonly TripDocument[]): SearchEntry[] {
  const entries = documents.map(({ trip }) => createEntry(trip.title, trip));
  for (const document of documents) {
    const blocksByDay = groupBlocksByDay(document);
    for (const day of [undefined, ...listNumberedDays(document.days)]) {
      if (day?.label) {
        entries.push(createEntry(day.label, document.trip, day));
      }
      for (const block of blocksByDay.get(day?.id ?? null) ?? []) {
        entries.push(createEntry(getBlockText(block), document.trip, day, block));
      }
    }
  }
  return entries;
}

/** Splits `query` into normalized words. */
export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query.replace(INVISIBLE_CHARACTERS, '')).split(/\s+/).filter(Boolean);
}

/** Finds the entries that contain every one of `terms`, in any order. */
export function searchIndex(index: SearchEntry[], terms: readonly string[]): SearchEntry[] {
  let entries = terms.length === 0 ? [] : index;
  for (const term of terms) {
    entries = entries.filter(entry => entry.normalizedText.includes(term));
  }
  return entries;
}

function createEntry(text: string, trip: Trip, day?: NumberedDay, block?: Block): SearchEntry {
  // A phone number is also found when it is typed without its separators.
  const digits = block?.kind === 'phone' ? ` ${block.payload.number.replace(/[^+\d]/g, '')}` : '';
  const normalizedText = normalizeSearchText(text) + digits;
  return { id: (block ?? day ?? trip).id, trip, day, block, text, normalizedText };
}

function getBlockText({ kind, payload }: Block): string {
  switch (kind) {
    case 'text':
      return payload.body;
    case 'checklist':
      return joinMetadata(payload.title, ...payload.items.map(item => item.text));
    case 'location':
      return joinMetadata(payload.name, payload.address, payload.note);
    case 'link':
      return joinMetadata(payload.title, payload.url);
    case 'time':
      return payload.text;
    case 'phone':
      return joinMetadata(payload.label, payload.number);
    case 'image':
      return payload.caption ?? '';
  }
}
