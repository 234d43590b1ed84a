import { useLocalSearchParams } from 'expo-router';
import { createElement, type ComponentType, type ReactElement } from 'react';
import type { MorePage } from '../../../../features/more/more-pages';
import { NotFoundScreen } from '../../../../features/support/not-found-screen';
import AppearanceRoute from '../../appearance';
import BackupsRoute from '../../backups';
import BankSyncRoute from '../../bank-sync';
import CardMappingRoute from '../../card-mapping';
import CurrencyRoute from '../../currency';
import FundingRoute from '../../funding';
import HistoryRoute from '../../history';
import NotificationSettingsRoute from '../../notification-settings';
import PayeesRoute from '../../payees';
import PendingImportsRoute from '../../pending-imports';
import PrivacyRoute from '../../privacy';
import RulesRoute from '../../rules';
import SchedulesRoute from '../../schedules';
import ServerAndSyncRoute from '../../server-and-sync';
import ShortcutsRoute from '../../shortcuts';
import SupportRoute from '../../../support';
import TagsRoute from '../../tags';
import TransactionSettingsRoute from '../../transaction-settings';
import WidgetsRoute from '../../widgets';

const PAGE_ROUTES: Record<MorePage, ComponentType> = {
  appearance: AppearanceRoute,
  backups: BackupsRoute,
  'bank-sync': BankSyncRoute,
  'card-mapping': CardMappingRoute,
  currency: CurrencyRoute,
  funding: FundingRoute,
  history: HistoryRoute,
  'notification-settings': NotificationSettingsRoute,
  payees: PayeesRoute,
  'pending-imports': PendingImportsRoute,
  privacy: PrivacyRoute,
  rules: RulesRoute,
  schedules: SchedulesRoute,
  'server-and-sync': ServerAndSyncRoute,
  shortcuts: ShortcutsRoute,
  support: SupportRoute,
  tags: TagsRoute,
  'transaction-settings': TransactionSettingsRoute,
  widgets: WidgetsRoute,
};

/** Shows the route `/<page>` inside the More tab, for tablets. */
export default function MorePageRoute(): ReactElement {
  const { page } = useLocalSearchParams<{ page: string }>();
  return createElement(new Map(Object.entries(PAGE_ROUTES)).get(page) ?? NotFoundScreen);
}
