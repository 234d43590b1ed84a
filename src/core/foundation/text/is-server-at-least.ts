/** Compares versions such as "27.1.0" with a minimum such as "26.9". An unknown version meets no minimum. */
export function isServerAtLeast(version: string | null | undefined, minimumVersion: string): boolean {
  const parts = parseVersion(version ?? '');
  const differences = parseVersion(minimumVersion).map((minimumPart, index) => (parts[index] ?? 0) - minimumPart);
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}

function parseVersion(version: string): number[] {
  return version.match(/\d+/g)?.map(Number) ?? [];
}
