import { useState, type ReactElement } from 'react';
import type { ColumnMapping } from '../../core/imports/sources/statement/mapping/column-mapping';
import { createInitialMapping } from '../../core/imports/sources/statement/manual-mapping';
import { hasLocalFormats } from '../../core/imports/sources/statement/mapping/statement-table';
import type { StatementStep } from '../../core/imports/sources/statement/plan-statement-import';
import { describeStatementError } from '../../core/imports/sources/statement/statement-error';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useChooseStatement } from '../../hooks/domain/use-choose-statement';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { useTranslator } from '../../ui/use-translator';
import { AccountQuestion } from './account-question';
import { ColumnMappingSheet } from './column-mapping-sheet';
import { StatementImport } from './statement-import';
import { StatementProgress } from './statement-progress';
import { CurrencyQuestion, RowQuestion } from './statement-questions';
import { useStatementStep } from './use-statement-step';

interface ImportStatementScreenProps {
  uri: string | undefined;
  /** The account from which the file was chosen. */
  accountId: string | undefined;
}

export function ImportStatementScreen({ uri, accountId }: ImportStatementScreenProps): ReactElement {
  const t = useTranslator();
  const chooseStatement = useChooseStatement(accountId);
  if (uri) {
    return <StatementSteps key={uri} uri={uri} accountId={accountId} onChooseFile={chooseStatement} />;
  }
  return (
    <ScrollScreen>
      <StatusSummary
        tone="accent"
        icon={ICONS.folder}
        title={t('Choose a statement')}
        message={t('Download it from your bank as CSV, OFX, QIF, CAMT or XLSX.')}
      >
        <Button label={t('Choose File')} onPress={chooseStatement} />
      </StatusSummary>
    </ScrollScreen>
  );
}

interface StatementStepsProps extends ImportStatementScreenProps {
  uri: string;
  onChooseFile: () => void;
}

function StatementSteps({ uri, accountId, onChooseFile }: StatementStepsProps): ReactElement {
  const t = useTranslator();
  const { maskText } = useMoneyFormatter();
  const { table, step, error, progress, answers, addAnswers } = useStatementStep(uri, accountId);
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const openMapping = table && hasLocalFormats(table) ? () => setIsMappingOpen(true) : undefined;
  const mappingButton = openMapping && (
    <Button variant="plain" label={t('Set Columns by Hand')} onPress={openMapping} />
  );

  function renderStep(): ReactElement {
    if (error !== null) {
      return (
        <ScrollScreen>
          <StatusSummary
            tone="negative"
            icon={ICONS.error}
            title={t('Nothing was imported')}
            message={describeStatementError(t, error, maskText)}
          >
            <Button variant="secondary" label={t('Choose Another File')} onPress={onChooseFile} />
          </StatusSummary>
          {mappingButton}
        </ScrollScreen>
      );
    }
    switch (step?.kind) {
      case undefined:
        return (
          <StatementProgress
            title={progress === 0 ? t('Reading the file…') : t('Looking for matches…')}
            fraction={progress}
          />
        );
      case 'accountQuestion':
        return (
          <AccountQuestion assignments={step.assignments} onAnswer={(assignments) => addAnswers({ assignments })} />
        );
      case 'mappingQuestion':
        return (
          <ScrollScreen>
            <RowQuestion question={step.question} onAnswer={(mappings) => addAnswers({ mappings })} />
            {mappingButton}
          </ScrollScreen>
        );
      case 'currencyQuestion':
        return (
          <ScrollScreen>
            <CurrencyQuestion currencies={step.currencies} onAnswer={(currency) => addAnswers({ currency })} />
          </ScrollScreen>
        );
      case 'preview':
        return <StatementImport plan={step.plan} answers={answers} onAnswer={addAnswers} onOpenMapping={openMapping} />;
    }
  }

  return (
    <>
      {renderStep()}
      {isMappingOpen && table && (
        <ColumnMappingSheet
          table={table}
          initialMapping={findStepMapping(step) ?? answers.mappings?.[0] ?? createInitialMapping(table)}
          onSave={(mapping) => addAnswers({ mappings: [mapping] })}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </>
  );
}

function findStepMapping(step: StatementStep | undefined): ColumnMapping | undefined {
  if (step?.kind === 'mappingQuestion') {
    return step.question.answers[0]?.mappings[0];
  }
  return step?.kind === 'preview' ? step.plan.mappings[0] : undefined;
}
