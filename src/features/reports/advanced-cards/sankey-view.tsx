import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChartCard } from '../../../components/charts/chart-card';
import { getBudgetType } from '../../../core/domain/budget/budget-type';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import type { Amount } from '../../../core/foundation/money/amount';
import { getFlowKey, type MoneyFlow } from '../../../core/reports/advanced-cards/money-flow';
import {
  describeMissingFlows,
  type SankeyData,
  type SankeyMeta,
} from '../../../core/reports/advanced-cards/sankey-card';
import type { Period } from '../../../core/reports/period';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Chip } from '../../../ui/controls/chip';
import { SegmentedControl } from '../../../ui/controls/segmented-control';
import { Text } from '../../../ui/elements/text';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import type { SeriesColor } from '../../../ui/theme/chart-palette';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from '../cards/card-view';
import { getMaxMagnitude, RankedBarPreview, RankedRow } from '../cards/ranked-bar';
import { ReportList } from '../cards/report-list';
import { sortByName } from '../cards/sort-by-name';

type FlowStage = 'payees' | 'inflows' | 'transfers' | 'budget' | 'groups' | 'categories';

type NamedFlow = MoneyFlow & { name: string };

/** In the order in which money passes them. */
const STAGES: { id: FlowStage; getTitle: LazyText; color: SeriesColor }[] = [
  { id: 'payees', getTitle: (t) => t('Payees'), color: 'positive' },
  { id: 'inflows', getTitle: (t) => t('Money In'), color: 'positive' },
  { id: 'transfers', getTitle: (t) => t('Transfers'), color: 1 },
  { id: 'budget', getTitle: (t) => t('Budget'), color: 1 },
  { id: 'groups', getTitle: (t) => t('Groups'), color: 'accent' },
  { id: 'categories', getTitle: (t) => t('Categories'), color: 'accent' },
];

export const SANKEY_VIEW: CardView<SankeyMeta, SankeyData> = {
  icon: { ios: 'arrow.triangle.branch', material: 'call_split' },
  hasFilter: true,
  Body: SankeyBody,
  FullView: SankeyFullView,
  Settings: SankeySettings,
};

function getStage({ source, target }: MoneyFlow): FlowStage {
  switch (target.layer) {
    case 'category':
      return 'categories';
    case 'category_group':
      return 'groups';
    case 'budget':
      return 'budget';
    case 'account':
      return source.layer === 'account' ? 'transfers' : 'inflows';
    default:
      return 'payees';
  }
}

/** Returns the stages that have a flow. */
function useStages(data: SankeyData): ((typeof STAGES)[number] & { flows: NamedFlow[] })[] {
  const { isHidden } = useMoneyFormatter();
  const namedFlows = (data.flows ?? []).map((flow) => ({ ...flow, name: `${flow.source.name} → ${flow.target.name}` }));
  const flowsByStage = Object.groupBy(isHidden ? sortByName(namedFlows) : namedFlows, getStage);
  return STAGES.map((stage) => ({ ...stage, flows: flowsByStage[stage.id] ?? [] })).filter(
    ({ flows }) => flows.length > 0,
  );
}

function NoFlows({ data }: { data: SankeyData }): ReactElement {
  const t = useTranslator();
  return (
    <Text color="textSecondary">{data.flows === null ? describeMissingFlows(t) : t('Nothing in this period')}</Text>
  );
}

function SankeyBody({ data }: CardBodyProps<SankeyMeta, SankeyData>): ReactElement {
  const stage = useStages(data).at(-1);
  return stage === undefined ? (
    <NoFlows data={data} />
  ) : (
    <RankedBarPreview items={stage.flows.map(({ name, amount }) => ({ name, amount, color: stage.color }))} />
  );
}

function SankeyFullView({ meta, data, onChange }: CardFullViewProps<SankeyMeta, SankeyData>): ReactElement {
  const t = useTranslator();
  const [selectedId, setSelectedId] = useState<FlowStage | null>(null);
  const stages = useStages(data);
  const {
    id: stageId,
    flows = [],
    color = 'accent',
  } = stages.find(({ id }) => id === selectedId) ?? stages.at(-1) ?? {};
  const maxMagnitude = getMaxMagnitude(flows);
  return (
    <ReportList
      rows={flows}
      getRowKey={getFlowKey}
      renderRow={(flow) => <FlowRow flow={flow} period={data.period} color={color} maxMagnitude={maxMagnitude} />}
      headings={[t('Flow'), t('Amount')]}
      footer={
        meta.mode === 'budgeted'
          ? t('Money taken out of a category flows back into the budget.')
          : t('Only categorized transactions on budget count. A payee’s refunds reduce its payments.')
      }
    >
      <ModeControl meta={meta} onChange={onChange} />
      {stages.length === 0 && (
        <ChartCard>
          <NoFlows data={data} />
        </ChartCard>
      )}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm }}>
        {stages.map(({ id, getTitle }) => (
          <Chip key={id} label={getTitle(t)} isSelected={id === stageId} onPress={() => setSelectedId(id)} />
        ))}
      </View>
    </ReportList>
  );
}

interface FlowRowProps {
  flow: NamedFlow;
  period: Period;
  color: SeriesColor;
  maxMagnitude: Amount;
}

function FlowRow({ flow, period, ...barProps }: FlowRowProps): ReactElement {
  const { name, amount, createFilters } = flow;
  return (
    <RankedRow
      {...barProps}
      name={name}
      amount={amount}
      createFilter={createFilters && (() => ({ ...period, filters: createFilters() }))}
    />
  );
}

/** A tracking budget has only one mode, so it gets the control only to leave the other. */
function ModeControl({ meta: { mode = 'spent' }, onChange }: CardSettingsProps<SankeyMeta>): ReactElement | null {
  const t = useTranslator();
  return useBudgetQuery(getBudgetType) === 'tracking' && mode === 'spent' ? null : (
    <SegmentedControl
      label={t('Show')}
      options={[
        { id: 'spent', title: t('Spent') },
        { id: 'budgeted', title: t('Budgeted') },
      ]}
      selectedId={mode}
      // The two modes have different layers.
      onSelect={(id) => id !== mode && onChange({ mode: id, layerFrom: undefined, layerTo: undefined })}
    />
  );
}

function SankeySettings({ meta, onChange }: CardSettingsProps<SankeyMeta>): ReactElement {
  const t = useTranslator();
  return (
    <>
      <ModeControl meta={meta} onChange={onChange} />
      {meta.mode !== 'budgeted' && (
        <Section>
          <SwitchRow
            title={t('Show Each Account')}
            value={!meta.groupAccounts}
            onValueChange={(isOn) => onChange({ groupAccounts: !isOn })}
          />
          {!meta.groupAccounts && (
            <SwitchRow
              title={t('Show Transfers')}
              value={meta.showTransfers ?? false}
              onValueChange={(showTransfers) => onChange({ showTransfers })}
            />
          )}
        </Section>
      )}
    </>
  );
}
