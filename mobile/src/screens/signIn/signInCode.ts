export const SIGN_IN_CODE_LENGTH = 8;

const WHOLE_CODE_PATTERN = /\b\d{4}[\s-]?\d{4}\b/;

/**
 * Returns the digits that the code field holds after its text changed from `previousCode` to
 * `text`. Input after a complete code replaces that code, and a pasted email yields its code.
 */
export function parseSignInCode(text: string, previousCode: string): string {
  const isAppended =
    previousCode.length === SIGN_IN_CODE_LENGTH &&
    text.startsWith(previousCode) &&
    text !== previousCode;
  const input = (isAppended ? text.slice(SIGN_IN_CODE_LENGTH) : text).normalize('NFKC');
  const code = WHOLE_CODE_PATTERN.exec(input)?.[0] ?? input;
  return code.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
