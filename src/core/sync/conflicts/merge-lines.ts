import type { SqlValue } from '../../storage/database/sqlite-connection';

export function splitLines(text: SqlValue | undefined): string[] {
  return text ? String(text).split('\n') : [];
}

/** Returns `lines` without one occurrence of each of `removedLines`. */
export function subtractLines(lines: readonly string[], removedLines: readonly string[]): string[] {
  const unmatchedLines = Map.groupBy(removedLines, (line) => line);
  return lines.filter((line) => unmatchedLines.get(line)?.pop() === undefined);
}

/**
 * Applies the additions and removals of both `local` and `remote` to `base`. A line that both changed is kept in both
 * versions. A line that both added is kept once, unless `keepsEqualLines` is set.
 */
export function mergeLines(
  { base, local, remote }: Record<'base' | 'local' | 'remote', string[]>,
  keepsEqualLines = false,
): string[] {
  // Starting from the version that did more than append keeps its edited lines in their positions.
  const isLocalAppend = base.every((line, index) => local[index] === line);
  const [first, second] = isLocalAppend ? [remote, local] : [local, remote];
  const addedLines = subtractLines(second, base);
  return [
    ...subtractLines(first, subtractLines(base, second)),
    ...(keepsEqualLines ? addedLines : subtractLines(addedLines, subtractLines(first, base))),
  ];
}
