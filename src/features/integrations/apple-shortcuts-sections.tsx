import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { ICONS } from '../../ui/elements/icons';
import { ListRow, type ListRowProps } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { StepList } from './step-list';

const WALLET_STEPS = [
  'In Shortcuts, open Automation and create a new one.',
  'Choose Wallet (Transaction on iOS 18), your card and Run Immediately.',
  'Create a new shortcut, and add Budget’s Log Transaction action.',
  'Set Amount to Shortcut Input, then tap it and choose Amount. Set Payee to Merchant the same way.',
  'Choose the card’s Account. Pin a Category, or leave it to your rules.',
];

const ACTIONS: ListRowProps[] = [
  {
    title: 'Log Transaction',
    subtitle: '“Log a transaction in Budget”',
    icon: ICONS.creditCard,
  },
  {
    title: 'Add Transaction',
    subtitle: '“Add a transaction in Budget”',
    icon: { ios: 'plus.circle', material: 'add_circle' },
  },
  {
    title: 'Get Category Balance',
    subtitle: '“How much is left for Groceries in Budget?”',
    icon: { ios: 'chart.pie', material: 'pie_chart' },
  },
  {
    title: 'Get Account Balance',
    subtitle: '“How much is in Checking in Budget?”',
    icon: ICONS.bank,
  },
  {
    title: 'Import Bank Message',
    subtitle: 'Add it to a Message automation for your bank’s texts.',
    icon: ICONS.message,
  },
];

function openShortcutsApp(): void {
  Linking.openURL('shortcuts://').catch(() => showErrorToast('Install Apple’s Shortcuts app first.'));
}

export function AppleShortcutsSections(): ReactElement {
  return (
    <>
      <Section
        title="Log Wallet Payments"
        footer="It works while your phone is locked or offline. Repeat the steps for each card."
      >
        <StepList steps={WALLET_STEPS} />
        <ListRow
          title="Open Shortcuts"
          titleColor="accent"
          icon={{ ios: 'arrow.up.forward.app', material: 'open_in_new' }}
          accessory={null}
          onPress={openShortcutsApp}
        />
      </Section>
      <Section title="Siri and Shortcuts">
        {ACTIONS.map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </Section>
    </>
  );
}
