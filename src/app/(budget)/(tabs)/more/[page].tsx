import { useLocalSearchParams } from 'expo-router';
import { createElement, type ComponentType, type ReactElement } from 'react';
import type { MorePage } from '../../../../features/more/more-pages';
import { NotFoundScreen } from '../../../../features/support/not-found-screen';
import AppearanceRoute from '../../appearance';
import BankSyncRoute from '../../bank-sync';
import CardMappingRoute from '../../card-mapping';
import CurrencyRoute from '../../currency';
import FundingRoute from '../../funding';
import HistoryRoute from '../../history';
import PayeesRoute from '../../payees';
import PendingImportsRoute from '../../pending-imports';
import RulesRoute from '../../rules';
import ServerAndSyncRoute from '../../server-and-sync';
import SupportRoute from '../../support';
import TagsRoute from '../../tags';
import TransactionSettingsRoute from '../../transaction-settings';

const PAGE_ROUTES: Partial<Record<MorePage, ComponentType>> = {
  appearance: AppearanceRoute,
  'bank-sync': BankSyncRoute,
  'card-mapping': CardMappingRoute,
  currency: CurrencyRoute,
  funding: FundingRoute,
  history: HistoryRoute,
  payees: PayeesRoute,
  'pending-imports': PendingImportsRoute,
  rules: RulesRoute,
  'server-and-sync': ServerAndSyncRoute,
  support: SupportRoute,
  tags: TagsRoute,
  'transaction-settings': TransactionSettingsRoute,
};

/** Shows the route `/<page>` inside the More tab, for tablets. */
export default function MorePageRoute(): ReactElement {
  const { page } = useLocalSearchParams<{ page: string }>();
  return createElement(new Map(Object.entries(PAGE_ROUTES)).get(page) ?? NotFoundScreen);
}
