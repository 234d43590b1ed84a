import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { MenuButton } from '../../../components/pickers/menu-button';
import { removeCard, updateCardMeta } from '../../../core/reports/dashboards/card-commands';
import {
  describeCardRejection,
  getCardLabel,
  parseCard,
  parseCardMeta,
  type CardDefinition,
  type CardMeta,
} from '../../../core/reports/dashboards/card-definition';
import { findCard, type Card } from '../../../core/reports/dashboards/list-pages';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { ICONS } from '../../../ui/elements/icons';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { useTranslator } from '../../../ui/use-translator';
import { CardReport } from './card-report';
import { getCardView } from './card-views';
import { MissingCard } from './missing-card';

export function CardScreen({ cardId }: { cardId: string }): ReactElement {
  const t = useTranslator();
  const card = useBudgetQuery(findCard, cardId);
  return card === null ? (
    <>
      <Stack.Screen options={{ title: t('Reports'), headerRight: undefined }} />
      <MissingCard />
    </>
  ) : (
    <StoredCardScreen card={card} />
  );
}

function StoredCardScreen({ card }: { card: Card }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { runUndoableCommand } = useBudgetCommands();
  const name = useBudgetQuery(getCardLabel, t, card.typeId, parseCardMeta(card.metaJson));
  const definition = parseCard(card);
  const cardId = card.id;

  function openEditor({ typeId, meta }: CardDefinition): void {
    router.navigate(
      getCardView(typeId).getEditorPath?.({ cardId, meta }) ?? { pathname: '/edit-card', params: { cardId } },
    );
  }

  function savePatch(patch: CardMeta): boolean {
    return (
      runUndoableCommand({ type: 'editDashboardCard', name }, (change) => updateCardMeta(change, cardId, patch)) !==
      null
    );
  }

  function removeAndClose(): void {
    if (runUndoableCommand({ type: 'removeDashboardCard', name }, (change) => removeCard(change, cardId))) {
      router.back();
    }
  }

  const menuSections = [
    definition.isOk ? [{ title: t('Edit Card'), icon: ICONS.edit, onSelect: () => openEditor(definition.value) }] : [],
    [{ title: t('Remove Card'), icon: ICONS.delete, isDestructive: true, onSelect: removeAndClose }],
  ];
  return (
    <>
      <Stack.Screen
        options={{ title: name, headerRight: () => <MenuButton label={t('Card actions')} sections={menuSections} /> }}
      />
      {definition.isOk ? (
        <CardReport name={name} definition={definition.value} onSave={savePatch} />
      ) : (
        <EmptyState title={t('Can’t show this report')} message={describeCardRejection(t, definition.rejection)} />
      )}
    </>
  );
}
