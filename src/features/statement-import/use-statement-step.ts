import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { runStepsInChunks } from '../../core/foundation/async/stepped-task';
import type { StatementTable } from '../../core/imports/sources/statement/mapping/statement-table';
import { parseStatementFile } from '../../core/imports/sources/statement/parse-statement-file';
import {
  planStatementImport,
  type StatementAnswers,
  type StatementStep,
} from '../../core/imports/sources/statement/plan-statement-import';
import { readStatementBytes } from '../../core/imports/sources/statement/statement-file-source';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useServices } from '../../hooks/runtime/use-services';
import { useProgress } from './statement-progress';

/** A result can have 100,000 rows, so it is neither calculated again nor compared with the previous one. */
const QUERY_OPTIONS = { staleTime: 'static', structuralSharing: false } as const;

interface StatementStepState {
  /** Undefined until the file is parsed. */
  table: StatementTable | undefined;
  /** Undefined while it is calculated, and after an error. */
  step: StatementStep | undefined;
  error: Error | null;
  /** From 0 to 1. */
  progress: number;
  answers: StatementAnswers;
  addAnswers: (newAnswers: StatementAnswers) => void;
}

/** Parses the file at `uri` once, and plans its import again after each answer. Unmounting cancels both. */
export function useStatementStep(uri: string, openedAccountId: string | undefined): StatementStepState {
  const { budget } = useBudgetSession();
  const { statementFileSource } = useServices();
  const queryId = useId();
  const [progress, setProgress] = useProgress();
  const [{ answers, answerCount }, setAnswerState] = useState({
    answers: { openedAccountId } as StatementAnswers,
    answerCount: 0,
  });
  const { data: table, error: parseError } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['statementTable', queryId],
    queryFn: async ({ signal }) =>
      runStepsInChunks(parseStatementFile(await readStatementBytes(statementFileSource, uri)), 1, signal),
  });
  const { data: step, error: planError } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['statementStep', queryId, answerCount],
    queryFn: table
      ? ({ signal }) => runStepsInChunks(planStatementImport(budget, table, answers, setProgress), 1, signal)
      : skipToken,
  });

  function addAnswers(newAnswers: StatementAnswers): void {
    setProgress(0);
    setAnswerState({ answers: { ...answers, ...newAnswers }, answerCount: answerCount + 1 });
  }

  return { table, step, error: parseError ?? planError, progress, answers, addAnswers };
}
