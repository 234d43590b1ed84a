/** One role of a category in a cleanup. A null `group` stands for To Budget. */
export type CleanupRule =
  { role: 'source' | 'overspend'; group: string | null } | { role: 'sink'; group: string | null; weight: number };

/** As in Actual's grammar, the first pattern that matches the start of the text must match all of it. */
const RULE_PATTERNS: [role: CleanupRule['role'], pattern: RegExp][] = [
  ['source', /^source/],
  ['sink', /^sink *(?<weight>\d*)/],
  ['source', /^(?<group>.*?) source/],
  ['sink', /^(?<group>.*?) sink *(?<weight>\d*)/],
  ['overspend', /^(?<group>.+)/],
];

export function isCleanupLine(line: string): boolean {
  return /^#cleanup(\s|$)/i.test(line.trim());
}

/** Returns the rule of a `#cleanup` line, whose `group` is a name, or null when `line` is not valid. */
export function parseCleanupLine(line: string): CleanupRule | null {
  const text = /^#cleanup +(?<text>.*)/.exec(line.trim())?.groups?.text ?? '';
  for (const [role, pattern] of RULE_PATTERNS) {
    const match = pattern.exec(text);
    if (match !== null) {
      const group = match.groups?.group?.trim() ?? null;
      const weight = Number(match.groups?.weight) || 1;
      const rule = role === 'sink' ? { role, group, weight } : { role, group };
      return match[0] === text && Number.isSafeInteger(weight) ? rule : null;
    }
  }
  return null;
}
