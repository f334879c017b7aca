export const SIGN_IN_CODE_LENGTH = 6;

/** Drops the spaces and other characters that come with a pasted code. */
export function normalizeSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
