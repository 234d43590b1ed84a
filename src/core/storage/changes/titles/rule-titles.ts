import type { Translator } from '../../../foundation/i18n/translator';

/**
 * What a schedule is called: its name or else its payee's, or the other account of its transfer. Null when it has none of
 * these. History stores this value, so it contains no translated text.
 */
export type ScheduleTitle = string | { transferAccountName: string; isOutflow: boolean } | null;

export function formatScheduleTitle(t: Translator, title: ScheduleTitle): string {
  if (title === null) {
    return t('Unnamed schedule');
  }
  if (typeof title === 'string') {
    return title;
  }
  const name = title.transferAccountName;
  return title.isOutflow ? t('Transfer to {{name}}', { name }) : t('Transfer from {{name}}', { name });
}

interface ScheduleParameters {
  title: ScheduleTitle;
}

export const RULE_TITLES = {
  addRule: (t) => t('Added rule'),
  editRule: (t) => t('Edited rule'),
  deleteRule: (t) => t('Deleted rule'),
  addSchedule: (t) => t('Added schedule'),
  editSchedule: (t) => t('Edited schedule'),
  setUpcomingLength: (t) => t('Changed the upcoming length'),
  postSchedule: (t, { title }: ScheduleParameters) => t('Posted {{name}}', { name: formatScheduleTitle(t, title) }),
  postScheduleAutomatically: (t, { title }: ScheduleParameters) =>
    t('Posted {{name}} automatically', { name: formatScheduleTitle(t, title) }),
  skipSchedule: (t, { title }: ScheduleParameters) => t('Skipped {{name}}', { name: formatScheduleTitle(t, title) }),
  advanceSchedule: (t, { title }: ScheduleParameters) =>
    t('Updated schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  completeSchedule: (t, { title }: ScheduleParameters) =>
    t('Completed schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  restartSchedule: (t, { title }: ScheduleParameters) =>
    t('Restarted schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  deleteSchedule: (t, { title }: ScheduleParameters) =>
    t('Deleted schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  trackSeries: (t, { title }: ScheduleParameters) =>
    t('Added schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  updateTrackedAmount: (t, { title }: ScheduleParameters) =>
    t('Updated schedule {{name}}', { name: formatScheduleTitle(t, title) }),
  ignoreSeries: (t, { title }: ScheduleParameters) =>
    t('Ignored the suggestion for {{name}}', { name: formatScheduleTitle(t, title) }),
  restoreSuggestion: (t, { title }: ScheduleParameters) =>
    t('Restored the suggestion for {{name}}', { name: formatScheduleTitle(t, title) }),
} satisfies Record<string, (t: Translator, parameters: never) => string>;
