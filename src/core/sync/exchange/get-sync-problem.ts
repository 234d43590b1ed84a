import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { AppError, ErrorCode } from '../../foundation/errors/app-error';
import { describeError } from '../../foundation/errors/describe-error';
import { isClockWrong } from './server-clock';

export interface SyncProblem {
  severity: 'offline' | 'warning' | 'error';
  /** Short enough for a banner. */
  cause: string;
  advice: string;
  /** `external` is something that the user must do outside this app. */
  remedy: 'retry' | 'signIn' | 'enterKey' | 'downloadAgain' | 'external';
}

type Guidance = Pick<SyncProblem, 'advice' | 'remedy'>;

const KEEP_EDITING = 'You can keep editing. Your changes stay on this phone until they sync.';
const SIGN_IN: Guidance = { remedy: 'signIn', advice: KEEP_EDITING };
const ACT_OUTSIDE: Guidance = { remedy: 'external', advice: KEEP_EDITING };

const GUIDANCE_BY_CODE: Partial<Record<ErrorCode, Guidance>> = {
  unauthorized: SIGN_IN,
  untrustedCertificate: SIGN_IN,
  crossOriginRedirect: SIGN_IN,
  accessDenied: {
    remedy: 'external',
    advice: `To use another sign-in, tap the server’s address below. ${KEEP_EDITING}`,
  },
  fileNotFound: {
    remedy: 'external',
    advice: 'It may have been deleted there. The copy on this phone is complete, and stays until you remove it.',
  },
  corruptDatabase: { remedy: 'external', advice: 'Your backups and the budget on your server are not affected.' },
  diskFull: { remedy: 'retry', advice: 'Until then, new changes can’t be saved.' },
  fileNeedsUpload: ACT_OUTSIDE,
  budgetTooOld: ACT_OUTSIDE,
  decryptionFailed: ACT_OUTSIDE,
  downloadTooLarge: ACT_OUTSIDE,
  requestTooLarge: ACT_OUTSIDE,
  keyRequired: { remedy: 'enterKey', advice: KEEP_EDITING },
  fileHasReset: {
    remedy: 'downloadAgain',
    advice: 'Changing its encryption key also does this. Download the budget again to keep syncing.',
  },
  outOfSync: {
    remedy: 'downloadAgain',
    advice: 'Download the budget again. If this comes back, choose Settings › Reset sync in Actual.',
  },
};

interface SyncConditions {
  /** The failure of the latest sync. */
  error: AppError | null;
  isConnected: boolean;
  clockOffsetMs: number;
}

/** What hinders sync, in the user's words, or null when nothing does. */
export function getSyncProblem({ error, isConnected, clockOffsetMs }: SyncConditions): SyncProblem | null {
  const retry: Guidance = { remedy: 'retry', advice: KEEP_EDITING };
  if (!isConnected) {
    return { severity: 'offline', cause: 'This phone has no connection.', ...retry };
  }
  const direction = clockOffsetMs > 0 ? 'ahead of' : 'behind';
  const offsetText = `${formatDistanceStrict(0, clockOffsetMs)} ${direction} the server’s`;
  if (error === null) {
    const cause = `This phone’s clock is ${offsetText}.`;
    const advice =
      'Set the date and time automatically on both. Until then, automatic schedules, funding and tag edits wait.';
    return isClockWrong(clockOffsetMs) ? { severity: 'warning', cause, advice, remedy: 'external' } : null;
  }

  const cause = describeError(error);
  switch (error.code) {
    case 'serverUnreachable':
    case 'requestTimeout':
      return { severity: 'offline', cause, ...retry };
    case 'clockDrift': {
      const advice = isClockWrong(clockOffsetMs)
        ? `It is ${offsetText}. If the phone is right, correct the server’s clock.`
        : 'If the phone is right, check the server’s clock, then choose Settings › Reset sync in Actual.';
      return { severity: 'error', cause, advice: `${advice} ${KEEP_EDITING}`, remedy: 'external' };
    }
    default:
      return { severity: 'error', cause, ...(GUIDANCE_BY_CODE[error.code] ?? retry) };
  }
}
