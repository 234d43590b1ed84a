import { blankMatches, foldCharacters, hasKeyword, listRanges } from './keyword-pattern';
import * as keywords from './keywords';

const SENTENCE_END_PATTERN = /(?:[.!] |\n)\p{Lu}/gu;

/** The start of the advice, offer or reminder that follows the payment whose amount is at `amountIndex`. */
export function findFooterIndex(text: string, amountIndex: number): number {
  const foldedText = foldCharacters(text);
  const [adviceIndex = text.length] = listIndexesAfter(foldedText, keywords.FOOTERS, amountIndex);
  const sentenceIndexes = listIndexesAfter(text, SENTENCE_END_PATTERN, amountIndex);
  const paymentText = blankMatches(foldedText.slice(0, sentenceIndexes[0]), ...keywords.NEUTRAL_PHRASES);
  const hasDirection = hasKeyword(paymentText, keywords.INFLOWS, keywords.OUTFLOWS, keywords.REVERSALS);
  const sentenceIndex = sentenceIndexes.find((startIndex, index) =>
    isFooterSentence(foldedText.slice(startIndex, sentenceIndexes[index + 1]), hasDirection),
  );
  return Math.min(adviceIndex, sentenceIndex ?? text.length);
}

/** Without `hasDirection` the amount can be a bill, which the reminder in `sentence` describes. */
function isFooterSentence(sentence: string, hasDirection: boolean): boolean {
  if (hasKeyword(sentence, keywords.ONE_TIME_CODES, keywords.DECLINES)) {
    return false;
  }
  return hasKeyword(sentence, keywords.OFFERS_AND_TOTALS) || (hasDirection && hasKeyword(sentence, keywords.NOTICES));
}

function listIndexesAfter(text: string, pattern: RegExp, minIndex: number): number[] {
  return listRanges(text, pattern).flatMap(({ startIndex }) => (startIndex > minIndex ? startIndex : []));
}
