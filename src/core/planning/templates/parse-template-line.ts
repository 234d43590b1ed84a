import { toTemplate, type Template } from './template';

type MatchGroups = Record<string, string | undefined>;

const MAX_DIRECTIVE_LENGTH = 500;

// In these patterns "~" stands for optional spaces and tabs.
const DECIMAL = String.raw`\d+(?:\.\d*)?`;
const MONEY = String.raw`\d+(?:\.\d{0,2})?`;
const SYMBOL = String.raw`(?:\p{Sc}~)?`;
const COUNT = String.raw`[1-9]\d*`;
const MONTH = String.raw`\d{4}-\d{2}`;
const DATE = String.raw`${MONTH}-\d{2}`;
const LIMIT_PERIOD = `(?:~per week starting~(?<weekStart>${DATE})|~(?<perDay>per day))?`;
const LIMIT = `up~to~${SYMBOL}(?<limit>-?${MONEY})${LIMIT_PERIOD}(?:~(?<hold>hold))?`;
const ADJUSTMENT = String.raw`\[(?<direction>increase|decrease)~(?<adjustment>${DECIMAL})(?:~(?<percentSign>%))?\]`;
const PERIOD = `(?:(?<unit>day|week|year)|(?<count>${COUNT})~(?<pluralUnit>day|week|month|year)s)`;
const TARGET_PERIOD = `(?:(?<unit>month|year)|(?<count>${COUNT})~(?<pluralUnit>month|year)s)`;
const SCHEDULE_NAME = String.raw`(?:(?!\[(?:increase|decrease)).)*`;

function compilePattern(pattern: string): RegExp {
  return new RegExp(`^${pattern.replaceAll('~', '[ \\t]*')}$`, 'iu');
}

const GOAL_PATTERN = compilePattern(String.raw`#goal\p{Sc}?~(?<amount>-?${MONEY})`);
const TEMPLATE_PREFIX_PATTERN = /^#template(?:-(\d+))?[ \t]*/;

/** Each form of the text after `#template`, and its fields in `goal_def`. Null rejects the line. */
const BODY_FORMS: { pattern: RegExp; toFields: (groups: MatchGroups) => object | null }[] = [
  {
    pattern: compilePattern(`${SYMBOL}(?<amount>-?${MONEY})(?:~${LIMIT})?`),
    toFields: (groups) => ({ type: 'simple', monthly: Number(groups.amount), limit: toLimit(groups) }),
  },
  {
    pattern: compilePattern(LIMIT),
    toFields: (groups) => ({ type: 'simple', monthly: null, limit: toLimit(groups) }),
  },
  {
    pattern: compilePattern(
      `${SYMBOL}(?<amount>-?${MONEY})~repeat~every~${PERIOD}~starting~(?<starting>${DATE})(?:~${LIMIT})?`,
    ),
    toFields: (groups) => ({
      type: 'periodic',
      amount: Number(groups.amount),
      period: { period: toUnit(groups), amount: Number(groups.count ?? 1) },
      starting: groups.starting,
      limit: toLimit(groups),
    }),
  },
  {
    pattern: compilePattern(
      `${SYMBOL}(?<amount>${MONEY})~by~(?<month>${MONTH})(?:~spend~from~(?<from>${MONTH}))?(?:~repeat~every~${TARGET_PERIOD})?`,
    ),
    toFields: (groups) => ({
      ...(groups.from === undefined ? { type: 'by' } : { type: 'spend', from: groups.from }),
      amount: Number(groups.amount),
      month: groups.month,
      annual: toUnit(groups) === 'year',
      repeat: groups.count === undefined ? null : Number(groups.count),
    }),
  },
  {
    pattern: compilePattern(`(?<percent>${DECIMAL})~%~of~(?<previous>previous~)?(?<category>[^\\r\\t]*)`),
    toFields: ({ percent, previous, category }) => ({
      type: 'percentage',
      percent: Number(percent),
      previous: previous !== undefined,
      category,
    }),
  },
  {
    pattern: compilePattern(`schedule~(?<full>full~)?(?<name>${SCHEDULE_NAME})(?:${ADJUSTMENT})?`),
    toFields: ({ name, full }) => (name ? { type: 'schedule', name: name.trim(), full: full !== undefined } : null),
  },
  {
    pattern: compilePattern(`average~(?<count>${COUNT})(?:~months)?(?:~${ADJUSTMENT})?`),
    toFields: ({ count }) => ({ type: 'average', numMonths: Number(count) }),
  },
  {
    pattern: compilePattern(`average~(?<count>${COUNT})~weeks?~on~(?<weekday>[a-z]+)(?:~${ADJUSTMENT})?`),
    toFields: ({ count, weekday }) => ({
      type: 'weeklyAverage',
      numWeeks: Number(count),
      weekday: weekday?.toLowerCase(),
    }),
  },
  {
    // Actual accepts a limit here and ignores it.
    pattern: compilePattern(`copy from~(?<count>${COUNT})~months ago(?:~${LIMIT})?`),
    toFields: ({ count }) => ({ type: 'copy', lookBack: Number(count) }),
  },
  {
    pattern: compilePattern(`remainder(?:~(?<count>${COUNT}))?(?:~${LIMIT})?`),
    toFields: (groups) => ({
      type: 'remainder',
      priority: null,
      weight: Number(groups.count ?? 1),
      limit: toLimit(groups),
    }),
  },
];

/** Parses one line of a category's note. Returns null unless its first "#" starts `#template` or `#goal`. */
export function parseTemplateLine(line: string): Template | null {
  const directive = line.slice(Math.max(0, line.indexOf('#'))).trim();
  if (!directive.startsWith('#template') && !directive.startsWith('#goal')) {
    return null;
  }
  const template = directive.length > MAX_DIRECTIVE_LENGTH ? null : toTemplate(parseDirective(directive));
  return template ?? { type: 'error', line: directive };
}

function parseDirective(directive: string): object | null {
  const prefixMatch = TEMPLATE_PREFIX_PATTERN.exec(directive);
  if (prefixMatch === null) {
    const groups = GOAL_PATTERN.exec(directive)?.groups;
    return groups ? { type: 'goal', amount: Number(groups.amount) } : null;
  }
  const [prefix, priority = '0'] = prefixMatch;
  for (const { pattern, toFields } of BODY_FORMS) {
    const groups = pattern.exec(directive.slice(prefix.length))?.groups;
    if (groups) {
      const fields = toFields(groups);
      const adjustment = toAdjustment(groups);
      return fields && adjustment && { priority: Number(priority), ...fields, ...adjustment };
    }
  }
  return null;
}

function toUnit({ unit, pluralUnit }: MatchGroups): string | undefined {
  return (unit ?? pluralUnit)?.toLowerCase();
}

function toLimit({ limit, weekStart, perDay, hold }: MatchGroups): object | null {
  if (limit === undefined) {
    return null;
  }
  const fields = { amount: Number(limit), hold: hold !== undefined };
  if (weekStart !== undefined) {
    return { ...fields, period: 'weekly', start: weekStart };
  }
  return { ...fields, period: perDay === undefined ? 'monthly' : 'daily' };
}

/** Returns null for a percentage that Actual rejects: a decrease of 100 or more, or an increase above 1000. */
function toAdjustment(groups: MatchGroups): object | null {
  if (groups.adjustment === undefined) {
    return {};
  }
  const adjustment = Number(groups.adjustment) * (groups.direction?.toLowerCase() === 'decrease' ? -1 : 1);
  if (groups.percentSign === undefined) {
    return { adjustment, adjustmentType: 'fixed' };
  }
  return adjustment > -100 && adjustment <= 1000 ? { adjustment, adjustmentType: 'percent' } : null;
}
