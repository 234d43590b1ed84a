import { useEffect, useRef, useState } from 'react';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { ExportOptions } from '../../core/reports/export/export-transactions';
import { recordError } from '../../core/runtime/logging/error-log';
import { shareCsvFile } from '../../core/runtime/session/share-csv-file';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetSession } from '../runtime/use-budget-session';
import { useRuntime } from '../runtime/use-runtime';
import { useConfirmShare } from './use-confirm-share';
import { useExclusiveMutation } from './use-exclusive-mutation';

interface CsvRequest {
  /** Names the file. */
  title: string;
  createCsv: (options: ExportOptions) => string | Promise<string>;
}

export interface CsvExport {
  /** Creates the file and opens the share sheet. It is ignored while an export runs. */
  shareCsv: (request: CsvRequest) => void;
  /** From 0 to 1 while `createCsv` reports its progress, and otherwise null. */
  progress: number | null;
  cancelExport: () => void;
}

/** Returns an export that shows its own errors, and that is cancelled when the screen closes. */
export function useCsvExport(): CsvExport {
  const t = useTranslator();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const confirmShare = useConfirmShare();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate: shareCsv } = useExclusiveMutation({
    async mutationFn({ title, createCsv }: CsvRequest) {
      if (!(await confirmShare())) {
        return;
      }
      controllerRef.current = new AbortController();
      const csvText = await createCsv({ signal: controllerRef.current.signal, onProgress: setProgress });
      setProgress(null);
      await shareCsvFile(runtime, session, title, csvText);
    },
    onError(error) {
      setProgress(null);
      if (toAppError(error).code !== 'cancelled') {
        recordError(runtime, 'Export', error);
        showErrorToast(t('Not exported. {{reason}}', { reason: describeError(t, error) }));
      }
    },
  });
  return { shareCsv, progress, cancelExport: () => controllerRef.current?.abort() };
}
