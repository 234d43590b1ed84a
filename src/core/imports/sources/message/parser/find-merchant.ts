import type { Direction } from '../../../import-entry';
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
const LOWER_CASE_WORD_PATTERN = / (?!(?:(?:at|of|the|and|de|del|la|le|du|da|do|des|y|e) ){1,2}\p{Lu})\p{Ll}/u;

/** What remains of "on 5 Jan" or "ON CARD" once the name has been cut. */
const TRAILING_WORDS_PATTERN = /(?:\s+(?:on|at|for|from|to|of|in|by|el|le|am|em|no|new))*[\s*#/-]*$/i;

const FIELD_START_PATTERN = new RegExp(
  `(?:^|[${BLANK}\\n|]|: (?=[^:]+ (?:sent|paid) you))[ ,.;:)-]*(?=[\\p{Lu}\\p{Lo}])`,
  'gu',
);

const CAPITALS_START_PATTERN = /\p{Ll} (?=\p{Lu}{5}|\p{Lu}{2,4} \p{Lu}{4})/gu;

/** A capital that starts a sentence, as in "Tap here", and not a name, as in "Sam sent you". */
const SENTENCE_START_PATTERN = /^\p{Lu}\p{Ll}* (?!(?:has |just )?(?:sent|paid) you)\p{Ll}+(?![\p{Ll} ]{0,8}\p{Lu})/u;

const OWN_ACCOUNT_KEYWORDS = [keywords.CARD_WORDS, keywords.ACCOUNT_WORDS];

const REPORT_KEYWORDS = [
  ...keywords.MOVEMENTS,
  keywords.AMOUNT_LABELS,
  keywords.OTHER_AMOUNT_LABELS,
  ...OWN_ACCOUNT_KEYWORDS,
  keywords.GENERIC_WORDS,
];

/** Finds the name after a label or a preposition. In `text`, the amounts, dates and card numbers are blanked. */
export function findNamedMerchant(text: string, direction: Direction | null): TextRange | null {
  const prepositions = direction === 'inflow' ? keywords.PAYER_PREPOSITIONS : keywords.PAYEE_PREPOSITIONS;
  return findNameAfter(text, [keywords.MERCHANT_LABELS, ...prepositions]);
}

/** Returns outflow for "at SHOP" and "from Everyday to SHOP", inflow for "from SHOP", and null without such a name. */
export function findPartyDirection(text: string): Direction | null {
  if (findNameAfter(text, keywords.RECIPIENT_PREPOSITIONS) !== null) {
    return 'outflow';
  }
  const hasSender = findNameAfter(text, [keywords.SENDER_PREPOSITIONS]) !== null;
  // A charge can also be "from SHOP".
  return hasSender && hasKeyword(foldCharacters(text), keywords.TRANSFERS) ? 'inflow' : null;
}

function findNameAfter(text: string, patterns: RegExp[]): TextRange | null {
  const foldedText = foldCharacters(text);
  for (const pattern of patterns) {
    for (const { endIndex } of listRanges(foldedText, pattern)) {
      // A terminal number can precede the name.
      const gapLength = /^[ :]*(?:\d+\.)?/.exec(text.slice(endIndex))?.[0].length ?? 0;
      const name = readName(text, endIndex + gapLength);
      if (name !== null && !isOwnAccountName(foldedText, name) && !isPaymentWord(foldedText, name)) {
        return name;
      }
    }
  }
  return null;
}

/** Finds a name that stands by itself: before "sent you", in the title, after the amount, on a line, or in capitals. */
export function findUnlabelledMerchant(text: string, titleLength: number, amount: TextRange): TextRange | null {
  const listNames = (startPattern: RegExp): TextRange[] =>
    listRanges(text, startPattern)
      .flatMap(({ endIndex }) => readName(text, endIndex) ?? [])
      .filter(
        ({ startIndex, endIndex }) =>
          text[endIndex] !== ':' &&
          !SENTENCE_START_PATTERN.test(text.slice(startIndex)) &&
          !hasKeyword(foldCharacters(text.slice(startIndex, endIndex)), ...REPORT_KEYWORDS),
      );
  const names = listNames(FIELD_START_PATTERN);
  return (
    names.find(({ endIndex }) => /^ (?:has |just )?(?:sent|paid) you/.test(text.slice(endIndex))) ??
    names.find(({ startIndex }) => startIndex === 0 && titleLength > 0) ??
    names.find(({ startIndex }) => startIndex >= amount.endIndex) ??
    names.find(({ startIndex }) => startIndex > titleLength + 1 && text[startIndex - 1] === '\n') ??
    listNames(CAPITALS_START_PATTERN)[0] ??
    null
  );
}

/** Returns whether the range names the user's own account, as "Lotus Bank" does in "from Lotus Bank account 914". */
function isOwnAccountName(foldedText: string, { endIndex }: TextRange): boolean {
  const remainder = foldedText.slice(endIndex);
  return remainder.startsWith(' ') && OWN_ACCOUNT_KEYWORDS.some((pattern) => remainder.search(pattern) === 1);
}

/** Returns whether the range is a generic word, such as "Transaction" in "charged for a Transaction of". */
function isPaymentWord(foldedText: string, { startIndex, endIndex }: TextRange): boolean {
  return /^(?:transaction|payment|purchase|transfer|atm)$/.test(foldedText.slice(startIndex, endIndex));
}

function readName(text: string, startIndex: number): TextRange | null {
  const remainder = text.slice(startIndex, startIndex + MAX_NAME_LENGTH);
  const foldedRemainder = foldCharacters(remainder);
  const length = Math.min(
    findFirstIndex(foldedRemainder, [keywords.NAME_TERMINATORS, ...OWN_ACCOUNT_KEYWORDS]),
    findFirstIndex(remainder, [NAME_END_PATTERN, LOWER_CASE_WORD_PATTERN]),
  );
  const name = remainder.slice(0, length).replace(TRAILING_WORDS_PATTERN, '');
  const startsWithLowerCaseWord = /^\p{Ll}+(?: |$)/u.test(name);
  const isName = /^[\p{L}\d]/u.test(name) && /\p{L}[\p{L}&]/u.test(name) && !startsWithLowerCaseWord;
  return isName ? { startIndex, endIndex: startIndex + name.length } : null;
}

function findFirstIndex(text: string, patterns: RegExp[]): number {
  return Math.min(text.length, ...patterns.map((pattern) => text.search(pattern)).filter((index) => index !== -1));
}
