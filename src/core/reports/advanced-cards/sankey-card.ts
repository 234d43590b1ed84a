import { type } from 'arktype';
import { getBudgetType } from '../../domain/budget/budget-type';
import type { Translator } from '../../foundation/i18n/translator';
import { getCardFilter, timeFrameMetaSchema } from '../cards/card-filter';
import { ON_BUDGET_FILTER } from '../cards/card-sums';
import type { CardContext, CardDump, CardType } from '../cards/card-type';
import { findEarliestDate, findLatestDate, type Period } from '../period';
import { clampToMonths, getDefaultTimeFrame, resolveTimeFrame, widenToMonths, type TimeRange } from '../time-frame';
import { listBudgetedFlows } from './list-budgeted-flows';
import { listSpentFlows } from './list-spent-flows';
import { listTransferFlows } from './list-transfer-flows';
import { FLOW_LAYERS, type FlowNode, type MoneyFlow } from './money-flow';

const metaSchema = timeFrameMetaSchema.merge({
  'mode?': "'spent' | 'budgeted'",
  'groupAccounts?': 'boolean',
  'showTransfers?': 'boolean',
  'layerFrom?': type.enumerated(...FLOW_LAYERS),
  'layerTo?': type.enumerated(...FLOW_LAYERS),
});

export type SankeyMeta = typeof metaSchema.infer;

export interface SankeyData {
  period: Period;
  /** Largest first. Null for the budgeted flows of a tracking budget, which has no funds to assign. */
  flows: MoneyFlow[] | null;
}

/** Actual merges small nodes until the diagram fits its height. A list has room for each of them. */
export const SANKEY_CARD: CardType<SankeyMeta, SankeyData> = {
  getDefaultName: (t) => t('Sankey'),
  metaSchema,
  initialSize: { width: 4, height: 3 },
  getDefaultTimeFrame,
  calculateData: calculateSankey,
  createDump: dumpSankey,
};

export function describeMissingFlows(t: Translator): string {
  return t('Only an envelope budget has budgeted flows.');
}

async function calculateSankey(context: CardContext, meta: SankeyMeta): Promise<SankeyData> {
  const { database, today } = context;
  const range = clampToMonths(resolveTimeFrame(database, today, meta.timeFrame), {
    start: findEarliestDate(database) ?? today,
    end: findLatestDate(database) ?? today,
  });
  const period = widenToMonths(range);
  if (meta.mode === 'budgeted' && getBudgetType(database) === 'tracking') {
    return { period, flows: null };
  }
  const { layerFrom, layerTo } = meta;
  const layers =
    layerFrom && layerTo
      ? FLOW_LAYERS.slice(FLOW_LAYERS.indexOf(layerFrom), FLOW_LAYERS.indexOf(layerTo) + 1)
      : FLOW_LAYERS;
  const flows = (await listFlows(context, meta, range))
    .filter(
      ({ source, target, amount }) => amount !== 0 && layers.includes(source.layer) && layers.includes(target.layer),
    )
    .sort((first, second) => second.amount - first.amount);
  return { period, flows };
}

async function listFlows(context: CardContext, meta: SankeyMeta, range: TimeRange): Promise<MoneyFlow[]> {
  const { mode, groupAccounts = false, showTransfers = false } = meta;
  if (mode === 'budgeted') {
    return listBudgetedFlows(context, range, getCardFilter(meta));
  }
  const selection = { ...widenToMonths(range), filters: [getCardFilter(meta), ON_BUDGET_FILTER] };
  const spentFlows = await listSpentFlows(context, selection, groupAccounts);
  return showTransfers && !groupAccounts
    ? [...spentFlows, ...(await listTransferFlows(context, selection))]
    : spentFlows;
}

function dumpSankey({ flows }: SankeyData, t: Translator): CardDump {
  if (flows === null) {
    return { figures: {}, series: {}, text: describeMissingFlows(t) };
  }
  const getName = ({ name, dumpName = name }: FlowNode): string => dumpName;
  const links = flows.map(({ source, target, amount }) => [`link/${getName(source)}/${getName(target)}`, amount]);
  return { figures: {}, series: Object.fromEntries(links) };
}
