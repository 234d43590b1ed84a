import { foldText } from '../../../../foundation/text/fold-text';

/** Replaces each character that an earlier step has consumed. Indexes stay valid, and later steps skip it. */
export const BLANK = '\ufffc';

/** Scripts whose keywords must be whole words. The others attach particles or use no spaces. */
const SPACED_LETTER = '[a-zа-яіїє]';

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** Folds `text` like `foldText`, but each character keeps its index. */
export function foldCharacters(text: string): string {
  return text.replace(
    /[A-Z\u00c0-\u052f\u0622-\u0626\u1e00-\u1eff\u2018\u2019]/g,
    (character) => foldText(character)[0] ?? character,
  );
}

/** Returns a pattern for the comma-separated keywords of `table`, which matches the output of `foldCharacters`. */
export function createKeywordPattern(table: string): RegExp {
  const spacedLetterPattern = new RegExp(SPACED_LETTER);
  const alternatives = foldCharacters(table)
    .split(',')
    .map((keyword) => keyword.trim())
    .sort((first, second) => second.length - first.length)
    .map((keyword) => {
      const start = spacedLetterPattern.test(keyword.slice(0, 1)) ? `(?<!${SPACED_LETTER})` : '';
      // A masked number can follow without a space, as in "A/cXX2758".
      const end = spacedLetterPattern.test(keyword.slice(-1)) ? `(?:(?!${SPACED_LETTER})|(?=x+\\d))` : '';
      return start + keyword.replaceAll('.', '\\.').replace('*', `${SPACED_LETTER}*`) + end;
    });
  return new RegExp(alternatives.join('|'), 'g');
}

export function listRanges(text: string, pattern: RegExp): TextRange[] {
  return [...text.matchAll(pattern)].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

export function hasKeyword(foldedText: string, ...patterns: RegExp[]): boolean {
  return patterns.some((pattern) => foldedText.search(pattern) !== -1);
}

export function blankRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (result, { startIndex, endIndex }) =>
      result.slice(0, startIndex) + BLANK.repeat(endIndex - startIndex) + result.slice(endIndex),
    text,
  );
}

/** Blanks the parts of `text` that `patterns` match in its folded form. */
export function blankMatches(text: string, ...patterns: RegExp[]): string {
  return patterns.reduce((result, pattern) => blankRanges(result, listRanges(foldCharacters(result), pattern)), text);
}
