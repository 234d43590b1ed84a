import { BLANK, foldCharacters, hasKeyword, listRanges, type TextRange } from './keyword-pattern';
import * as keywords from './keywords';

const MAX_NAME_LENGTH = 60;

const ABBREVIATIONS = '[A-Z]|PTE|PVT|PTY|ST|St|MR|Mr|DR|Dr';

/** Punctuation, or a full stop that ends a sentence and not an initial, an abbreviation or a domain name. */
const NAME_END_PATTERN = new RegExp(
  `[${BLANK}\\n|,;:!?()[\\]。、]| - |\\p{So}|\\.$|(?<!(?<!\\p{L})(?:${ABBREVIATIONS}))\\.(?=\\s(?!\\p{Ll})| on |[A-Z][a-z])`,
  'u',
);

/** A word in lower case, unless it joins two capitalized words, as in "Bank of the West". */
const PROSE_PATTERN = / (?!(?:(?:at|of|the|and|de|del|la|le|du|da|do|des|y|e) ){1,2}\p{Lu})\p{Ll}/u;

/** What remains of "on 5 Jan" or "ON CARD" once the name has been cut. */
const TRAILING_WORDS_PATTERN = /(?:\s+(?:on|at|for|from|to|of|in|by|el|le|am|em|no|new))*[\s*#/-]*$/i;

const FIELD_START_PATTERN = new RegExp(`(?:^|[${BLANK}\\n|])[ ,.;:)-]*(?=[\\p{Lu}\\p{Lo}])`, 'gu');

const REPORT_KEYWORDS = [
  keywords.INFLOWS,
  keywords.OUTFLOWS,
  keywords.PAYMENTS,
  keywords.REVERSALS,
  keywords.OTHER_AMOUNT_LABELS,
  keywords.CARD_WORDS,
  keywords.ACCOUNT_WORDS,
  keywords.GENERIC_WORDS,
];

/** Finds the name after a label or a preposition. In `text`, the amounts, dates and card numbers are blanked. */
export function findNamedMerchant(text: string, isInflow: boolean): TextRange | null {
  const foldedText = foldCharacters(text);
  for (const pattern of [
    keywords.MERCHANT_LABELS,
    ...(isInflow ? keywords.PAYER_PREPOSITIONS : keywords.PAYEE_PREPOSITIONS),
  ]) {
    for (const { endIndex } of listRanges(foldedText, pattern)) {
      // A terminal number can precede the name.
      const gapLength = /^[ :]*(?:\d+\.)?/.exec(text.slice(endIndex))?.[0].length ?? 0;
      const name = readName(text, endIndex + gapLength);
      if (name !== null) {
        return name;
      }
    }
  }
  return null;
}

/** Finds a name that stands by itself: in a field after the amount, or else in the title or before "sent you". */
export function findUnlabelledMerchant(text: string, titleLength: number, amount: TextRange): TextRange | null {
  const names = listRanges(text, FIELD_START_PATTERN)
    .flatMap(({ endIndex }) => readName(text, endIndex) ?? [])
    .filter(
      ({ startIndex, endIndex }) =>
        text[endIndex] !== ':' && !hasKeyword(foldCharacters(text.slice(startIndex, endIndex)), ...REPORT_KEYWORDS),
    );
  return (
    names.find(({ endIndex }) => /^ (?:has |just )?(?:sent|paid) you/.test(text.slice(endIndex))) ??
    names.find(({ startIndex }) => startIndex === 0 && titleLength > 0) ??
    names.find(({ startIndex }) => startIndex >= amount.endIndex) ??
    null
  );
}

function readName(text: string, startIndex: number): TextRange | null {
  const remainder = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const foldedRemainder = foldCharacters(remainder);
  const ownNumberIndex = findFirstIndex(foldedRemainder, [keywords.CARD_WORDS, keywords.ACCOUNT_WORDS]);
  const length = Math.min(
    ownNumberIndex,
    findFirstIndex(foldedRemainder, [keywords.NAME_TERMINATORS]),
    findFirstIndex(remainder, [NAME_END_PATTERN, PROSE_PATTERN]),
  );
  const name = remainder.slice(0, length).replace(TRAILING_WORDS_PATTERN, '');
  // Such as "Lotus Bank" in "from Lotus Bank account 914".
  const isOwnAccount =
    length === ownNumberIndex && length < remainder.length && name === remainder.slice(0, length).trimEnd();
  const isProse = /^\p{Ll}+(?: |$)/u.test(name);
  const isName = /^[\p{L}\d]/u.test(name) && /\p{L}[\p{L}&]/u.test(name) && !isProse && !isOwnAccount;
  return isName ? { startIndex, endIndex: startIndex + name.length } : null;
}

function findFirstIndex(text: string, patterns: RegExp[]): number {
  return Math.min(text.length, ...patterns.map((pattern) => text.search(pattern)).filter((index) => index !== -1));
}
