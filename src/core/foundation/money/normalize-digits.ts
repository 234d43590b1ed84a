/** Arabic-Indic, Extended Arabic-Indic, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Replaces the digits of other scripts with ASCII digits, and the Arabic decimal separator with a dot. */
export function normalizeDigits(text: string): string {
  return text.replaceAll(ARABIC_DECIMAL_SEPARATOR, '.').replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}
