export const SIGN_IN_CODE_LENGTH = 8;

const WHOLE_CODE_PATTERN = /\b\d{4}[\s-]?\d{4}\b/;

/**
 * Returns the digits that the code field holds after its text changed from `previousCode` to
 * `text`. A pasted code replaces `previousCode`, and a ninth digit starts a new code.
 */
export function parseSignInCode(text: string, previousCode: string): string {
  const input = text.normalize('NFKC');
  const addedText = input.startsWith(previousCode) ? input.slice(previousCode.length) : input;
  const digits = (WHOLE_CODE_PATTERN.exec(addedText)?.[0] ?? input).replace(/\D/g, '');
  const startIndex = digits.length > SIGN_IN_CODE_LENGTH ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
