import { useState, type ReactElement } from 'react';
import { ChartCard } from '../../../components/charts/chart-card';
import { filterMetaSchema, getCardFilter } from '../../../core/reports/cards/card-filter';
import { addCard, updateCardMeta } from '../../../core/reports/dashboards/card-commands';
import {
  describeCardRejection,
  getCardLabel,
  hasMetaChanges,
  parseCard,
  validateCard,
  type CardDefinition,
  type CardMeta,
} from '../../../core/reports/dashboards/card-definition';
import { getCardType, type CardTypeId } from '../../../core/reports/dashboards/card-types';
import { findCard } from '../../../core/reports/dashboards/list-pages';
import { findTimeFrameChoices } from '../../../core/reports/dashboards/time-frame-presets';
import type { Change } from '../../../core/storage/changes/change';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useForm } from '../../../hooks/input/use-form';
import { useToday } from '../../../hooks/runtime/use-today';
import { TextField } from '../../../ui/controls/text-field';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { SavePanel } from '../../../ui/layout/save-panel';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { useTranslator } from '../../../ui/use-translator';
import { FilterSection } from '../cards/filter-section';
import { getCardView } from './card-views';
import { CardContent } from './dashboard-card';
import { MissingCard } from './missing-card';
import { TimeFrameSection } from '../cards/time-frame-section';

export function AddCardScreen({ pageId, typeId }: { pageId: string; typeId: CardTypeId }): ReactElement {
  return (
    <CardForm
      definition={{ typeId, meta: { ...getCardType(typeId).initialMeta } }}
      changeType="addDashboardCard"
      writePatch={(change, patch) => addCard(change, pageId, typeId, patch)}
    />
  );
}

export function EditCardScreen({ cardId }: { cardId: string }): ReactElement {
  const t = useTranslator();
  // The form keeps its input when a sync changes or deletes the card.
  const [card] = useState(useBudgetQuery(findCard, cardId));
  if (card === null) {
    return <MissingCard />;
  }
  const definition = parseCard(card);
  return definition.isOk ? (
    <CardForm
      definition={definition.value}
      changeType="editDashboardCard"
      writePatch={(change, patch) => updateCardMeta(change, cardId, patch)}
    />
  ) : (
    <EmptyState title={t('Can’t show this report')} message={describeCardRejection(t, definition.rejection)} />
  );
}

interface CardFormProps {
  definition: CardDefinition;
  changeType: 'addDashboardCard' | 'editDashboardCard';
  /** `patch` has only the keys that the user changed, so another device's change to any other key stays. */
  writePatch: (change: Change, patch: CardMeta) => void;
}

function CardForm({ definition: { typeId, meta: initialMeta }, changeType, writePatch }: CardFormProps): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const [patch, setPatch] = useState<CardMeta>({});
  const { submitForm } = useForm(hasMetaChanges(initialMeta, patch));
  const meta = { ...initialMeta, ...patch };
  const name = useBudgetQuery(getCardLabel, t, typeId, meta);
  const timeFrameChoices = useBudgetQuery(findTimeFrameChoices, t, useToday(), { typeId, meta });
  const { findName, getDefaultName } = getCardType(typeId);
  const { Settings, hasFilter } = getCardView(typeId);
  const isValid = validateCard(typeId, meta).isOk;
  const changeMeta = (values: CardMeta): void => setPatch((previousPatch) => ({ ...previousPatch, ...values }));
  return (
    <>
      <ScrollScreen>
        {findName === undefined && (
          <TextField
            label={t('Name')}
            placeholder={getDefaultName(t)}
            value={typeof meta.name === 'string' ? meta.name : ''}
            onChangeText={(text) => changeMeta({ name: text })}
          />
        )}
        {timeFrameChoices && (
          <TimeFrameSection choices={timeFrameChoices} onChange={(timeFrame) => changeMeta({ timeFrame })} />
        )}
        {hasFilter && filterMetaSchema.allows(meta) && (
          <FilterSection
            title={t('Filter')}
            filter={getCardFilter(meta)}
            onChange={(filter) => changeMeta({ ...filter })}
          />
        )}
        {Settings && <Settings meta={meta} onChange={changeMeta} />}
        {isValid && (
          <ChartCard title={t('Preview')}>
            <CardContent typeId={typeId} meta={meta} />
          </ChartCard>
        )}
      </ScrollScreen>
      <SavePanel
        isDisabled={!isValid}
        hint={isValid ? undefined : t('Correct the settings above.')}
        onSave={() =>
          submitForm(() => runUndoableCommand({ type: changeType, name }, (change) => writePatch(change, patch)))
        }
      />
    </>
  );
}
