import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Translator } from '../../core/foundation/i18n/translator';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ListRow, type ListRowProps } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { StepList } from './step-list';

function listWalletSteps(t: Translator): string[] {
  return [
    t('In Shortcuts, open Automation and create a new one.'),
    t('Choose Wallet (Transaction on iOS 18), your card and Run Immediately.'),
    t('Create a new shortcut, and add Budget’s Log Transaction action.'),
    t('Set Amount to Shortcut Input, then tap it and choose Amount. Set Payee to Merchant the same way.'),
    t('Choose the card’s Account. Pin a Category, or leave it to your rules.'),
  ];
}

function listActionRows(t: Translator): ListRowProps[] {
  return [
    {
      title: t('Log Transaction'),
      subtitle: t('“Log a transaction in Budget”'),
      icon: ICONS.creditCard,
    },
    {
      title: t('Add Transaction'),
      subtitle: t('“Add a transaction in Budget”'),
      icon: { ios: 'plus.circle', material: 'add_circle' },
    },
    {
      title: t('Get Category Balance'),
      subtitle: t('“How much is left for Groceries in Budget?”'),
      icon: { ios: 'chart.pie', material: 'pie_chart' },
    },
    {
      title: t('Get Account Balance'),
      subtitle: t('“How much is in Checking in Budget?”'),
      icon: ICONS.bank,
    },
    {
      title: t('Import Bank Message'),
      subtitle: t('Add it to a Message automation for your bank’s texts.'),
      icon: ICONS.message,
    },
  ];
}

function openShortcutsApp(t: Translator): void {
  Linking.openURL('shortcuts://').catch(() => showErrorToast(t('Install Apple’s Shortcuts app first.')));
}

export function AppleShortcutsSections(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Section
        title={t('Log Wallet Payments')}
        footer={t('It works while your phone is locked or offline. Repeat the steps for each card.')}
      >
        <StepList steps={listWalletSteps(t)} />
        <ListRow
          title={t('Open Shortcuts')}
          titleColor="accent"
          icon={{ ios: 'arrow.up.forward.app', material: 'open_in_new' }}
          accessory={null}
          onPress={() => openShortcutsApp(t)}
        />
      </Section>
      <Section title={t('Siri and Shortcuts')}>
        {listActionRows(t).map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
      </Section>
    </>
  );
}
