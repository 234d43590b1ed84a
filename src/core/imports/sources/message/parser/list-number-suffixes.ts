import { hasKeyword, listRanges, type TextRange } from './keyword-pattern';
import { ACCOUNT_WORDS, CARD_WORDS, SUFFIX_WORDS, TRAILING_SUFFIX_WORDS } from './keywords';

export interface NumberSuffix extends TextRange {
  kind: 'card' | 'account';
  /** The last three or four digits. */
  digits: string;
  /** A mask or a word such as "ending" shows that the number is not an amount. */
  isExplicit: boolean;
}

/** A whole or partly masked number that ends in three or more digits and has no decimals. */
const NUMBER_PATTERN =
  /(?<!\d[.,]?)(?:(?:[\dx*•]{4,6}[ -]){2,4}|[\dx*•]{0,30}?(?:[x*•·]{1,12}[ -]?|\.{2,4})|)\d{3,30}(?![.,]?\d|#)/g;
const MASK_PATTERN = /[x*•·]|\.\./;

/** What can stand between a word such as "card" and its number. */
const SHORT_GAP_PATTERN = /^[\s:(#.,-]*(?:(?:no|nr|num|number|so)[\s:.]*|[a-z]{1,2})?$/;

/** The Vietnamese word for card, which would match the English article anywhere else. */
const VIETNAMESE_CARD_PATTERN = /(?<![a-z])the(?= [\dx*])/g;

const MAX_GAP_LENGTH = 28;

/** Finds the card and account numbers in a message. */
export function listNumberSuffixes(foldedText: string): NumberSuffix[] {
  const cardWords = [CARD_WORDS, VIETNAMESE_CARD_PATTERN].flatMap((pattern) => listRanges(foldedText, pattern));
  const words = [
    ...cardWords.map((range) => ({ ...range, kind: 'card' as const })),
    ...listRanges(foldedText, ACCOUNT_WORDS).map((range) => ({ ...range, kind: 'account' as const })),
  ].sort((first, second) => first.endIndex - second.endIndex);

  return listRanges(foldedText, NUMBER_PATTERN).flatMap(({ startIndex, endIndex }) => {
    const number = foldedText.slice(startIndex, endIndex);
    const word = words.findLast(
      (range) => range.endIndex <= startIndex && startIndex - range.endIndex <= MAX_GAP_LENGTH,
    );
    const gap = foldedText.slice(word?.endIndex ?? Math.max(0, startIndex - 12), startIndex);
    // In "SHOP*1234" the asterisk belongs to the merchant's name.
    const isMasked = MASK_PATTERN.test(number) && !/[a-z]$/.test(gap);
    const isExplicit =
      isMasked ||
      hasKeyword(gap.replace(/^.*\d{3}/s, ''), SUFFIX_WORDS) ||
      foldedText.slice(endIndex).trimStart().search(TRAILING_SUFFIX_WORDS) === 0;
    const followsWord = word !== undefined && SHORT_GAP_PATTERN.test(gap);
    if (!followsWord && !isExplicit) {
      return [];
    }
    return { startIndex, endIndex, isExplicit, kind: word?.kind ?? 'card', digits: /\d{3,4}$/.exec(number)?.[0] ?? '' };
  });
}
