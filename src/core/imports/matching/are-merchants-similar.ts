import { foldText } from '../../foundation/text/fold-text';

const GENERIC_WORDS = new Set(
  'the and inc llc ltd gmbh com www pos card debit credit purchase payment pending paypal store shop'.split(' '),
);

/** Sources spell one merchant differently, such as "Blue Bottle" and "SQ *BLUEBOTTLE 0231", or "Amazon" and "AMZN". */
export function areMerchantsSimilar(first: string | null, second: string | null): boolean {
  if (first === second) {
    return first !== null;
  }
  const firstWords = listWords(first);
  const secondWords = listWords(second);
  return hasLeadingWord(firstWords, secondWords) || hasLeadingWord(secondWords, firstWords);
}

function hasLeadingWord(words: string[], [leadingWord]: string[]): boolean {
  if (leadingWord === undefined) {
    return false;
  }
  const abbreviation = leadingWord.replace(/(?!^)[aeiou]/g, '');
  return words.some((word) => word.startsWith(leadingWord) || word === abbreviation);
}

function listWords(merchant: string | null): string[] {
  return (
    foldText(merchant ?? '')
      .replaceAll("'", '')
      .match(/\p{L}{3,}/gu) ?? []
  ).filter((word) => !GENERIC_WORDS.has(word));
}
