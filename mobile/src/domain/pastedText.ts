import { parseChecklistText } from './paste/checklistText';
import {
  parseLabelledLinkOrLocation,
  parseLinkOrLocation,
  parseSharedPlace,
} from './paste/linkText';
import { parsePhoneText } from './paste/phoneText';
import { parseTimeText } from './paste/timeText';
import type { BlockDraft } from './payloads';
import { INVISIBLE_CHARACTERS } from './text';

/**
 * Chooses the kind of block that holds all of `text`, and fills its payload. Text that fits no
 * other kind without loss or doubt becomes a text block, which may exceed its length limit.
 */
export function parsePastedText(text: string): BlockDraft {
  const body = text.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim();
  const visibleText = body.replace(INVISIBLE_CHARACTERS, '').trim();
  return (
    parseLinkOrLocation(visibleText) ??
    parseChecklistText(visibleText) ??
    parseTimeText(visibleText) ??
    parseLabelledLinkOrLocation(visibleText) ??
    parseSharedPlace(visibleText) ??
    parsePhoneText(visibleText) ?? { kind: 'text', payload: { body } }
  );
}
