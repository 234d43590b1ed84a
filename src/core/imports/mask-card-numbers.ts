import { normalizeDigits } from '../foundation/money/normalize-digits';

/** 12 or more digits, with or without separators. */
const CARD_NUMBER_PATTERN = /\d(?:[\s-]?\d){11,}/g;

/** Keeps only the last four digits of anything that could be a full card number. */
export function maskCardNumbers(text: string): string {
  const normalizedText = normalizeDigits(text);
  const maskedText = normalizedText.replace(
    CARD_NUMBER_PATTERN,
    (number) => `••••${number.replace(/\D/g, '').slice(-4)}`,
  );
  return maskedText === normalizedText ? text : maskedText;
}
