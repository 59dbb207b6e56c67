import { LOGIN_CODE_LENGTH } from '@hereabouts/contracts';

/**
 * Returns the digits of the code field after an edit. Digits that do not fit
 * after `previousCode` replace it, so a refused code needs no deleting.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isReplacement =
    digits.length > LOGIN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + LOGIN_CODE_LENGTH);
}
