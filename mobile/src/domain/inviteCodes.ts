import { INVISIBLE_CHARACTERS } from './text';

export const INVITE_CODE_LENGTH = 8;

/** Without 0, O, 1, I and L, which are easily confused. */
const INVITE_CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/;
const SEPARATORS = /[\s\u2010-\u2015-]/g;
const LINK_CODE_PATTERN = /\/join\/([a-z\d-]+)/i;

/** Removes the separators and invisible characters from `text`, and converts it to upper case. */
export function normalizeInviteCode(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SEPARATORS, '').toUpperCase();
}

/** Reads a code from a typed code, an invite link, or a whole message that contains the link. */
export function parseInviteCode(text: string): string | null {
  const code = normalizeInviteCode(LINK_CODE_PATTERN.exec(text)?.[1] ?? text);
  return INVITE_CODE_PATTERN.test(code) ? code : null;
}

/** "K7QM 4XPD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
