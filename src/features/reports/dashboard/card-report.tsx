import { useState, type ReactElement } from 'react';
import { describeFilter, useFilterFormat } from '../../../components/filters/describe-filter';
import { SyncBanner } from '../../../components/status/sync-banner';
import { filterMetaSchema, getCardFilter } from '../../../core/reports/cards/card-filter';
import { hasMetaChanges, type CardDefinition, type CardMeta } from '../../../core/reports/dashboards/card-definition';
import { Text } from '../../../ui/elements/text';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { SavePanel } from '../../../ui/layout/save-panel';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { CardPeriodBar } from './card-period-bar';
import { getCardView } from './card-views';
import { useCardResult } from './use-card-result';

interface CardReportProps {
  name: string;
  definition: CardDefinition;
  /** Stores the options that the user has changed, and returns whether it did. Absent when the card is not stored. */
  onSave?: (patch: CardMeta) => boolean;
}

/** The full view of a card. The user can try other dates and options, which change the card only when saved. */
export function CardReport({ name, definition: { typeId, meta }, onSave }: CardReportProps): ReactElement {
  const t = useTranslator();
  const { FullView, hasFilter } = getCardView(typeId);
  const [patch, setPatch] = useState<CardMeta>({});
  const { result, errorText } = useCardResult({ typeId, meta: { ...meta, ...patch } });
  const changeMeta = (values: CardMeta): void => setPatch({ ...patch, ...values });
  return (
    <>
      <SyncBanner />
      {errorText !== null && <EmptyState title={t('Can’t show this report')} message={errorText} />}
      {result && (
        <>
          <CardPeriodBar result={result} onChange={(timeFrame) => changeMeta({ timeFrame })} />
          {hasFilter && <FilterCaption meta={meta} />}
          <FullView name={name} meta={result.meta} data={result.data} onChange={changeMeta} />
        </>
      )}
      {onSave && hasMetaChanges(meta, patch) && (
        <SavePanel label={t('Save to Card')} onSave={() => onSave(patch) && setPatch({})} />
      )}
    </>
  );
}

function FilterCaption({ meta }: { meta: CardMeta }): ReactElement | null {
  const t = useTranslator();
  const format = useFilterFormat();
  const filter = getCardFilter(filterMetaSchema.allows(meta) ? meta : {});
  return filter.conditions.length === 0 ? null : (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={{ marginTop: -SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs, textAlign: 'center' }}
    >
      {t('Filter: {{conditions}}', { conditions: describeFilter(t, filter, format) })}
    </Text>
  );
}
