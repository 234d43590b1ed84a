import type { ReactElement } from 'react';
import { TextPromptSheet } from '../../../components/forms/text-prompt-sheet';
import { ReorderList } from '../../../components/pickers/reorder-list';
import { describeErrorCode } from '../../../core/foundation/errors/describe-error';
import { validateName } from '../../../core/foundation/errors/validate-name';
import { moveCard } from '../../../core/reports/dashboards/card-commands';
import { listCardLabels } from '../../../core/reports/dashboards/card-definition';
import { getPageTitle, type DashboardPage } from '../../../core/reports/dashboards/list-pages';
import { movePage } from '../../../core/reports/dashboards/page-commands';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { Sheet } from '../../../ui/layout/sheet';
import { useTranslator } from '../../../ui/use-translator';

interface PageNameSheetProps {
  title: string;
  initialText?: string;
  /** The pages whose names are taken. */
  otherPages: DashboardPage[];
  /** Returns whether the name was saved. */
  onSave: (name: string) => boolean;
  onClose: () => void;
}

export function PageNameSheet({ otherPages, onSave, ...sheetProps }: PageNameSheetProps): ReactElement {
  const t = useTranslator();

  function validateText(text: string): string | null {
    const validation = validateName(text, otherPages);
    return validation.isOk ? null : describeErrorCode(t, validation.rejection);
  }

  return (
    <TextPromptSheet
      {...sheetProps}
      label={t('Name')}
      validateText={validateText}
      onSave={(text) => onSave(text.trim())}
    />
  );
}

export function ReorderCardsSheet({ page, onClose }: { page: DashboardPage; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const items = useBudgetQuery(listCardLabels, t, page.cards);
  return (
    <Sheet title={t('Reorder Cards')} closeLabel={t('Done')} onClose={onClose}>
      <ReorderList
        items={items}
        onMove={({ item, beforeId }) =>
          runCommand({ type: 'moveDashboardCard', name: item.title }, (change) => moveCard(change, item.id, beforeId))
        }
      />
    </Sheet>
  );
}

export function ReorderPagesSheet({ pages, onClose }: { pages: DashboardPage[]; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  return (
    <Sheet title={t('Reorder Pages')} closeLabel={t('Done')} onClose={onClose}>
      <ReorderList
        items={pages.map((page) => ({ id: page.id, title: getPageTitle(t, page) }))}
        onMove={({ item, beforeId }) =>
          runCommand({ type: 'moveDashboardPage', name: item.title }, (change) => movePage(change, item.id, beforeId))
        }
      />
    </Sheet>
  );
}
