import { useState, type ReactElement } from 'react';
import { FormulaField } from '../../../components/forms/formula-field';
import { describeErrorCode } from '../../../core/foundation/errors/describe-error';
import { validateName } from '../../../core/foundation/errors/validate-name';
import {
  DEFAULT_FORMULA,
  type FormulaMeta,
  type FormulaQuery,
} from '../../../core/reports/advanced-cards/formula-card';
import { getCardFilter } from '../../../core/reports/cards/card-filter';
import { listTimeFrameChoices } from '../../../core/reports/dashboards/time-frame-presets';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useForm } from '../../../hooks/input/use-form';
import { useToday } from '../../../hooks/runtime/use-today';
import { Button } from '../../../ui/controls/button';
import { TextField } from '../../../ui/controls/text-field';
import { ICONS } from '../../../ui/elements/icons';
import { SavePanel } from '../../../ui/layout/save-panel';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Sheet } from '../../../ui/layout/sheet';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import type { CardSettingsProps } from '../cards/card-view';
import { FilterSection } from '../cards/filter-section';
import { TimeFrameSection } from '../cards/time-frame-section';

const QUERY_EXAMPLE = 'QUERY("food")';

export function FormulaSettings({ meta, onChange }: CardSettingsProps<FormulaMeta>): ReactElement {
  const t = useTranslator();
  const { formula = DEFAULT_FORMULA, queries = {} } = meta;
  const [openQuery, setOpenQuery] = useState<NamedQuery | null>(null);
  const otherEntries = Object.entries(queries).filter(([name]) => name !== openQuery?.name);

  function saveQuery({ name, query }: NamedQuery): void {
    onChange({
      queries:
        name === openQuery?.name ? { ...queries, [name]: query } : Object.fromEntries([...otherEntries, [name, query]]),
      // A new card shows its first query without any typing.
      ...(meta.formula === undefined && { formula: `=QUERY("${name}")` }),
    });
  }

  return (
    <>
      <FormulaField formula={formula} onChange={(text) => onChange({ formula: text })} />
      <Section
        title={t('Queries')}
        footer={t('A query adds up transactions. Use it by its name, such as {{example}}.', { example: QUERY_EXAMPLE })}
      >
        {Object.entries(queries).map(([name, query]) => (
          <ListRow key={name} title={name} onPress={() => setOpenQuery({ name, query })} />
        ))}
        <ListRow
          title={t('Add Query')}
          titleColor="accent"
          icon={ICONS.add}
          accessory={null}
          onPress={() => setOpenQuery({ name: '', query: { conditions: [], conditionsOp: 'and' } })}
        />
      </Section>
      {openQuery && (
        <QuerySheet
          initialValue={openQuery}
          otherNames={otherEntries.map(([name]) => name)}
          onDone={saveQuery}
          onDelete={() => onChange({ queries: Object.fromEntries(otherEntries) })}
          onClose={() => setOpenQuery(null)}
        />
      )}
    </>
  );
}

interface NamedQuery {
  /** Empty for a new query. */
  name: string;
  query: FormulaQuery;
}

interface QuerySheetProps {
  initialValue: NamedQuery;
  otherNames: string[];
  onDone: (value: NamedQuery) => void;
  onDelete: () => void;
  onClose: () => void;
}

function QuerySheet({ initialValue, otherNames, onDone, onDelete, onClose }: QuerySheetProps): ReactElement {
  const t = useTranslator();
  const [name, setName] = useState(initialValue.name);
  const [query, setQuery] = useState(initialValue.query);
  const { submitForm, cancelForm } = useForm(name !== initialValue.name || query !== initialValue.query, onClose);
  const choices = useBudgetQuery(listTimeFrameChoices, t, useToday(), query.timeFrame ?? {});
  const validation = validateName(
    name,
    otherNames.map((otherName) => ({ name: otherName })),
  );
  const hasPeriod = query.timeFrame?.mode !== undefined;

  function changeHasPeriod(isOn: boolean): void {
    const { timeFrame, ...otherKeys } = query;
    setQuery(isOn ? { ...otherKeys, timeFrame: { ...timeFrame, ...choices.current } } : otherKeys);
  }

  return (
    <Sheet title={t('Query')} onClose={cancelForm}>
      <ScrollScreen>
        <TextField label={t('Name')} value={name} onChangeText={setName} autoCapitalize="none" autoCorrect={false} />
        <FilterSection
          title={t('Filter')}
          filter={getCardFilter(query)}
          onChange={(filter) => setQuery({ ...query, ...filter })}
        />
        <Section>
          <SwitchRow title={t('Limit to a Period')} value={hasPeriod} onValueChange={changeHasPeriod} />
        </Section>
        {hasPeriod && (
          <TimeFrameSection choices={choices} onChange={(timeFrame) => setQuery({ ...query, timeFrame })} />
        )}
        {initialValue.name !== '' && (
          <Button variant="destructive" label={t('Delete Query')} onPress={() => submitForm(onDelete)} />
        )}
      </ScrollScreen>
      <SavePanel
        label={t('Done')}
        isDisabled={!validation.isOk}
        hint={validation.isOk ? undefined : describeErrorCode(t, validation.rejection)}
        onSave={() => submitForm(() => onDone({ name: name.trim(), query }))}
      />
    </Sheet>
  );
}
