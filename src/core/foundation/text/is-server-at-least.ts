/** Returns whether `version`, such as "27.1.0", is at least `minimumVersion`, such as "26.9". False when it is unknown. */
export function isServerAtLeast(version: string | null | undefined, minimumVersion: string): boolean {
  const parts = parseVersion(version ?? '');
  const differences = parseVersion(minimumVersion).map((minimumPart, index) => (parts[index] ?? 0) - minimumPart);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}

function parseVersion(version: string): number[] {
  return version.match(/\d+/g)?.map(Number) ?? [];
}
