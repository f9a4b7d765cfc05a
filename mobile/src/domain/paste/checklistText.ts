import { MAX_CHECKLIST_ITEM_COUNT, MAX_LENGTH } from '../limits';
import type { BlockDraft, ChecklistItemDraft } from '../payloads';
import { countCodePoints } from '../text';

const BULLET = /^(?:[-*+–—](?:\s+|$)|[•◦▪▫‣⁃·●○]\uFE0F?\s*)/;
const CHECKED_BOX = /^(?:\[[x✓]\]|[☑☒✅✓✔]\uFE0F?)\s*/i;
const UNCHECKED_BOX = /^(?:\[ ?\]|[☐□◻⬜]\uFE0F?)\s*/;

/** Splits `text` into trimmed lines, without the blank ones. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(line => line.trim())
    .filter(Boolean);
}

/** Turns a trimmed `line` into an item, without its bullet and checkbox. */
export function parseChecklistLine(line: string): ChecklistItemDraft {
  const content = line.replace(BULLET, '');
  const done = CHECKED_BOX.test(content);
  return { text: content.replace(done ? CHECKED_BOX : UNCHECKED_BOX, ''), done };
}

/** Parses bulleted or checkbox lines, which may follow one title line. */
export function parseChecklistText(text: string): BlockDraft | null {
  const lines = splitLines(text);
  const [firstLine = ''] = lines;
  const title = hasMarker(firstLine) ? null : firstLine;
  const itemLines = title === null ? lines : lines.slice(1);
  const items = itemLines.map(parseChecklistLine).filter(item => item.text !== '');

  // One dash is more often punctuation than a list.
  const minItemCount = itemLines.some(hasCheckbox) ? 1 : 2;
  const isChecklist = items.length >= minItemCount && itemLines.every(hasMarker);
  const isWithinLimits =
    items.length <= MAX_CHECKLIST_ITEM_COUNT &&
    items.every(item => countCodePoints(item.text) <= MAX_LENGTH.checklistItem) &&
    countCodePoints(title ?? '') <= MAX_LENGTH.checklistTitle;

  return isChecklist && isWithinLimits
    ? { kind: 'checklist', payload: { title: title?.replace(/:$/, '') || null, items } }
    : null;
}

function hasMarker(line: string): boolean {
  return BULLET.test(line) || hasCheckbox(line);
}

function hasCheckbox(line: string): boolean {
  const content = line.replace(BULLET, '');
  return CHECKED_BOX.test(content) || UNCHECKED_BOX.test(content);
}
