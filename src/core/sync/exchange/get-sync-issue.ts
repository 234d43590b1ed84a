import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { AppError, ErrorCode } from '../../foundation/errors/app-error';
import { describeError } from '../../foundation/errors/describe-error';
import type { Translator } from '../../foundation/i18n/translator';
import { isClockWrong } from './server-clock';

/** `external` is something that the user must do outside this app. */
export type SyncRecoveryAction = 'retry' | 'signIn' | 'replaceCertificate' | 'enterKey' | 'downloadAgain' | 'external';

export interface SyncIssue {
  severity: 'offline' | 'warning' | 'error';
  /** Short enough for a banner. */
  cause: string;
  helpText: string;
  recoveryAction: SyncRecoveryAction;
}

interface SyncConditions {
  /** The failure of the latest sync. */
  error: AppError | null;
  isConnected: boolean;
  clockOffsetMs: number;
}

/** Any other code has the action `retry`. */
const RECOVERY_ACTIONS: Partial<Record<ErrorCode, SyncRecoveryAction>> = {
  unauthorized: 'signIn',
  untrustedCertificate: 'signIn',
  crossOriginRedirect: 'signIn',
  clientCertificateRequired: 'replaceCertificate',
  clientCertificateRejected: 'replaceCertificate',
  clientCertificateExpired: 'replaceCertificate',
  keyRequired: 'enterKey',
  fileHasReset: 'downloadAgain',
  outOfSync: 'downloadAgain',
  accessDenied: 'external',
  budgetTooOld: 'external',
  clockDrift: 'external',
  corruptDatabase: 'external',
  decryptionFailed: 'external',
  downloadTooLarge: 'external',
  fileNeedsUpload: 'external',
  fileNotFound: 'external',
  requestTooLarge: 'external',
};

/** Returns the text and the recovery action for what hinders sync, or null when nothing does. */
export function getSyncIssue(t: Translator, { error, isConnected, clockOffsetMs }: SyncConditions): SyncIssue | null {
  if (!isConnected) {
    return {
      severity: 'offline',
      cause: t('This phone has no connection.'),
      helpText: getDefaultHelpText(t),
      recoveryAction: 'retry',
    };
  }
  if (error === null) {
    return isClockWrong(clockOffsetMs) ? getClockWarning(t, clockOffsetMs) : null;
  }
  const { code } = error;
  return {
    severity: code === 'serverUnreachable' || code === 'requestTimeout' ? 'offline' : 'error',
    cause: describeError(t, error),
    helpText: getHelpText(t, code, clockOffsetMs),
    recoveryAction: RECOVERY_ACTIONS[code] ?? 'retry',
  };
}

function getClockWarning(t: Translator, clockOffsetMs: number): SyncIssue {
  const duration = formatClockOffset(t, clockOffsetMs);
  return {
    severity: 'warning',
    cause:
      clockOffsetMs > 0
        ? t('This phone’s clock is {{duration}} ahead of the server’s.', { duration })
        : t('This phone’s clock is {{duration}} behind the server’s.', { duration }),
    helpText: t(
      'Set the date and time automatically on both. Until then, automatic schedules, funding and tag edits wait.',
    ),
    recoveryAction: 'external',
  };
}

function getHelpText(t: Translator, code: ErrorCode, clockOffsetMs: number): string {
  switch (code) {
    case 'accessDenied':
      return `${t('To use another sign-in, tap the server’s address below.')} ${getDefaultHelpText(t)}`;
    case 'clockDrift':
      return `${getClockDriftHelpText(t, clockOffsetMs)} ${getDefaultHelpText(t)}`;
    case 'corruptDatabase':
      return t('Your backups and the budget on your server are not affected.');
    case 'diskFull':
      return t('Until then, new changes can’t be saved.');
    case 'fileHasReset':
      return t('Changing its encryption key also does this. Download the budget again to keep syncing.');
    case 'fileNotFound':
      return t('It may have been deleted there. The copy on this phone is complete, and stays until you remove it.');
    case 'outOfSync':
      return t('Download the budget again. If this comes back, choose Settings › Reset sync in Actual.');
    default:
      return getDefaultHelpText(t);
  }
}

function getDefaultHelpText(t: Translator): string {
  return t('You can keep editing. Your changes stay on this phone until they sync.');
}

function getClockDriftHelpText(t: Translator, clockOffsetMs: number): string {
  if (!isClockWrong(clockOffsetMs)) {
    return t('If the phone is right, check the server’s clock, then choose Settings › Reset sync in Actual.');
  }
  const duration = formatClockOffset(t, clockOffsetMs);
  return clockOffsetMs > 0
    ? t('It is {{duration}} ahead of the server’s. If the phone is right, correct the server’s clock.', { duration })
    : t('It is {{duration}} behind the server’s. If the phone is right, correct the server’s clock.', { duration });
}

function formatClockOffset(t: Translator, clockOffsetMs: number): string {
  return formatDistanceStrict(0, clockOffsetMs, { locale: t.dateLocale });
}
