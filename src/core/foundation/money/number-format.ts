/** The values of Actual's `numberFormat` preference. The first is the default. */
export const NUMBER_FORMATS = ['comma-dot', 'dot-comma', 'space-comma', 'apostrophe-dot', 'comma-dot-in'] as const;
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

export const NUMBER_FORMAT_SEPARATORS: Record<NumberFormat, { groupSeparator: string; decimalSeparator: string }> = {
  'comma-dot': { groupSeparator: ',', decimalSeparator: '.' },
  'dot-comma': { groupSeparator: '.', decimalSeparator: ',' },
  'space-comma': { groupSeparator: '\u202f', decimalSeparator: ',' },
  'apostrophe-dot': { groupSeparator: '\u2019', decimalSeparator: '.' },
  'comma-dot-in': { groupSeparator: ',', decimalSeparator: '.' },
};
