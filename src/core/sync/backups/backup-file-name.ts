import type { Translator } from '../../foundation/i18n/translator';
import { formatDate, DATE_FORMATS, formatTime } from '../../foundation/dates/format-date';
import { toCalendarDate } from '../../foundation/dates/calendar-date';

/** At 3 bytes a character, the whole name stays below the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

const TIME_PATTERN = /_(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3})Z\.zip$/;

const PREVIOUS_COPY_SEPARATOR = '_previous_';

/** Returns the words of `title` joined by hyphens, without any character that a path could interpret. */
export function toFileNameStem(title: string): string {
  return (title.slice(0, MAX_STEM_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Budget']).join('-');
}

/** Returns a name such as `Household_2027-01-15T09-41-00-000Z.zip`, with `createdAt` in UTC. */
export function formatBackupFileName(budgetName: string, createdAt: number, { isPreviousCopy = false } = {}): string {
  const separator = isPreviousCopy ? PREVIOUS_COPY_SEPARATOR : '_';
  return `${toFileNameStem(budgetName)}${separator}${new Date(createdAt).toISOString().replace(/[:.]/g, '-')}.zip`;
}

export function isPreviousCopyFileName(fileName: string): boolean {
  return fileName.includes(PREVIOUS_COPY_SEPARATOR);
}

/** Returns null unless `fileName` is in the format of `formatBackupFileName`. */
export function parseBackupTime(fileName: string): number | null {
  const match = TIME_PATTERN.exec(fileName);
  return match && Date.parse(`${match[1]}:${match[2]}:${match[3]}.${match[4]}Z`);
}

/** Formats `createdAt` as in "January 15, 2027, 9:41 AM", for screens without an open budget and its date format. */
export function formatBackupTime(t: Translator, createdAt: number): string {
  return `${formatDate(t, toCalendarDate(createdAt), DATE_FORMATS[0], 'monthDayYear')}, ${formatTime(t, createdAt)}`;
}

/** Returns the name of the copy that has a password. */
export function getProtectedFileName(fileName: string): string {
  return fileName.replace(/\.zip$/, '_protected.zip');
}
