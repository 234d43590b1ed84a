import type { Translator } from './translator';

/** Joins `items` as in "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(t: Translator, items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  const last = items.at(-1) ?? '';
  if (items.length <= 1) {
    return last;
  }
  const others = items.slice(0, -1).reduce((first, second) => t('{{first}}, {{second}}', { first, second }));
  return conjunction === 'and'
    ? t('{{others}} and {{last}}', { others, last })
    : t('{{others}} or {{last}}', { others, last });
}
