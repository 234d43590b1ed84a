import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MenuButton } from '../../../components/pickers/menu-button';
import { CARD_TYPE_IDS, getCardType, type CardTypeId } from '../../../core/reports/dashboards/card-types';
import { getPageTitle, hasPageOrder, type DashboardPage } from '../../../core/reports/dashboards/list-pages';
import { addPage, deletePage, renamePage } from '../../../core/reports/dashboards/page-commands';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { IconButton } from '../../../ui/controls/icon-button';
import { ICONS } from '../../../ui/elements/icons';
import { OverlaySheet } from '../../../ui/layout/overlay-sheet';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { TitleMenu } from '../cards/title-menu';
import { getCardView } from './card-views';
import { PageNameSheet, ReorderCardsSheet, ReorderPagesSheet } from './page-sheets';

/** What a 360 pt screen leaves beside the two buttons. */
const MAX_TITLE_WIDTH = 220;

type SheetName = 'addCard' | 'addPage' | 'renamePage' | 'reorderCards' | 'reorderPages';

interface PageBarProps {
  pages: DashboardPage[];
  page: DashboardPage;
  onSelectPage: (pageId: string) => void;
  onAddCard: (typeId: CardTypeId) => void;
}

/** The heading of a dashboard page, with the controls that switch and edit pages. */
export function PageBar({ pages, page, onSelectPage, onAddCard }: PageBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { runCommand, runUndoableCommand } = useBudgetCommands();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const hasOtherPages = pages.length > 1;
  const canReorderPages = useBudgetQuery(hasPageOrder) && hasOtherPages;
  const title = getPageTitle(t, page);
  const closeSheet = (): void => setSheetName(null);

  function addAndSelectPage(name: string): boolean {
    const committedChange = runCommand({ type: 'addDashboardPage', name }, (change) => addPage(change, name));
    if (committedChange !== null) {
      onSelectPage(committedChange.result);
    }
    return committedChange !== null;
  }

  function saveName(name: string): boolean {
    return runCommand({ type: 'renameDashboardPage', name }, (change) => renamePage(change, page.id, name)) !== null;
  }

  const reorderPagesAction = {
    title: t('Reorder Pages'),
    icon: ICONS.reorder,
    onSelect: () => setSheetName('reorderPages'),
  };
  const reorderCardsAction = {
    title: t('Reorder Cards'),
    icon: ICONS.reorder,
    onSelect: () => setSheetName('reorderCards'),
  };
  const deleteAction = {
    title: t('Delete Page'),
    icon: ICONS.delete,
    isDestructive: true,
    onSelect: () =>
      runUndoableCommand({ type: 'deleteDashboardPage', name: title }, (change) => deletePage(change, page.id)),
  };
  return (
    <View style={styles.bar}>
      <View style={styles.title}>
        <TitleMenu
          title={title}
          variant="title"
          maxWidth={MAX_TITLE_WIDTH}
          label={t('{{name}}, choose page', { name: title })}
          sections={[
            pages.map((item) => ({
              title: getPageTitle(t, item),
              isChecked: item.id === page.id,
              onSelect: () => onSelectPage(item.id),
            })),
            [
              { title: t('New Page'), icon: ICONS.add, onSelect: () => setSheetName('addPage') },
              ...(canReorderPages ? [reorderPagesAction] : []),
            ],
          ]}
        />
      </View>
      <IconButton label={t('Add Card')} icon={ICONS.add} onPress={() => setSheetName('addCard')} />
      <MenuButton
        label={t('Page actions')}
        sections={[
          page.cards.length > 1 ? [reorderCardsAction] : [],
          [{ title: t('Rename Page'), icon: ICONS.edit, onSelect: () => setSheetName('renamePage') }],
          hasOtherPages ? [deleteAction] : [],
        ]}
      />
      {sheetName === 'addCard' && <CardTypeSheet onSelect={onAddCard} onClose={closeSheet} />}
      {sheetName === 'addPage' && (
        <PageNameSheet title={t('New Page')} otherPages={pages} onSave={addAndSelectPage} onClose={closeSheet} />
      )}
      {sheetName === 'renamePage' && (
        <PageNameSheet
          title={t('Rename Page')}
          initialText={page.name}
          otherPages={pages.filter(({ id }) => id !== page.id)}
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'reorderCards' && <ReorderCardsSheet page={page} onClose={closeSheet} />}
      {sheetName === 'reorderPages' && <ReorderPagesSheet pages={pages} onClose={closeSheet} />}
    </View>
  );
}

function CardTypeSheet({
  onSelect,
  onClose,
}: {
  onSelect: (typeId: CardTypeId) => void;
  onClose: () => void;
}): ReactElement {
  const t = useTranslator();

  function selectType(typeId: CardTypeId): void {
    onClose();
    onSelect(typeId);
  }

  return (
    <OverlaySheet title={t('Add Card')} onClose={onClose}>
      <Section>
        {CARD_TYPE_IDS.map((typeId) => (
          <ListRow
            key={typeId}
            title={getCardType(typeId).getDefaultName(t)}
            icon={getCardView(typeId).icon}
            onPress={() => selectType(typeId)}
          />
        ))}
      </Section>
    </OverlaySheet>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.xxl, paddingEnd: SPACING.sm },
  title: { flex: 1, alignItems: 'flex-start' },
}));
