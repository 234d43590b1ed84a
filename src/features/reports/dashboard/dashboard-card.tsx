import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeCardRejection,
  findCardName,
  parseCardMeta,
  validateCard,
  type CardDefinition,
  type CardMeta,
} from '../../../core/reports/dashboards/card-definition';
import type { Card } from '../../../core/reports/dashboards/list-pages';
import { formatPeriod, type Period } from '../../../core/reports/period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { Touchable } from '../../../ui/controls/touchable';
import { ErrorText } from '../../../ui/elements/error-text';
import { Text } from '../../../ui/elements/text';
import { useDetailLink } from '../../../ui/navigation/use-detail-link';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { CardBoundary } from './card-boundary';
import { CardPlaceholder } from './card-placeholder';
import { getCardView } from './card-views';
import { useCardResult } from './use-card-result';

const SELECTION_BORDER_WIDTH = 2;

/** A card of the Reports tab. It opens the card's full view. */
export function DashboardCard({ card }: { card: Card }): ReactElement {
  const styles = useStyles();
  const { isSelected, onPress } = useDetailLink(`/reports/cards/${encodeURIComponent(card.id)}`);
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={[styles.card, isSelected && styles.selectedCard]}>
      <CardContent typeId={card.typeId} meta={parseCardMeta(card.metaJson)} />
    </Touchable>
  );
}

/** Renders a card's name, dates and figures, or the reason why it has none. */
export function CardContent({ typeId, meta }: { typeId: string; meta: CardMeta | null }): ReactElement {
  const t = useTranslator();
  const name = useBudgetQuery(findCardName, t, typeId, meta);
  const definition = validateCard(typeId, meta);
  return definition.isOk ? (
    <CalculatedContent name={name} definition={definition.value} />
  ) : (
    <>
      <CardTitle name={name} />
      <Text variant="secondary" color="textSecondary">
        {describeCardRejection(t, definition.rejection)}
      </Text>
    </>
  );
}

function CalculatedContent({ name, definition }: { name: string | null; definition: CardDefinition }): ReactElement {
  const { Body, isCompact } = getCardView(definition.typeId);
  const { result, errorText } = useCardResult(definition);
  return (
    <>
      <CardTitle name={name} period={result?.data.period} />
      {errorText !== null && <ErrorText message={errorText} />}
      {result && (
        <CardBoundary key={JSON.stringify(result.meta)}>
          <Body meta={result.meta} data={result.data} />
        </CardBoundary>
      )}
      {!result && errorText === null && <CardPlaceholder isCompact={isCompact} />}
    </>
  );
}

function CardTitle({ name, period }: { name: string | null; period?: Period | null }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  return name === null ? null : (
    <View style={styles.title}>
      <Text variant="secondary" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {period && (
        <Text variant="caption" color="textSecondary">
          {formatPeriod(t, period, dateFormat)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.lg - SELECTION_BORDER_WIDTH,
    borderWidth: SELECTION_BORDER_WIDTH,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  // The figures of two cards in one row stay aligned when only one name wraps.
  title: { flexGrow: 1 },
  name: { fontWeight: '600' },
}));
