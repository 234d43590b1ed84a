import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { Translator } from '../../core/foundation/i18n/translator';
import { listCardMappings, listUnmappedCards, type CardMapping } from '../../core/imports/card-mappings';
import { listLinkedAccounts } from '../../core/imports/sources/bank/linked-accounts';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { CardMappingSheet } from './card-mapping-sheet';
import { describeCard, IMPORT_ICONS } from './describe-imports';
import { WalletSection } from './wallet-section';

function listSections(
  t: Translator,
): { source: CardMapping['source']; title: string; addTitle: string; footer: string }[] {
  return [
    {
      source: 'tap',
      title: t('Wallet Taps'),
      addTitle: t('Add Wallet Card'),
      footer: t('Log Transaction saves a payment to its card’s account.'),
    },
    {
      source: 'message',
      title: t('Bank Messages'),
      addTitle: t('Add Last Digits'),
      footer: t('A message names a card or an account by its last digits.'),
    },
  ];
}

export function CardMappingScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { walletSource } = useServices();
  const accounts = useBudgetQuery(listAccounts);
  const linkedAccounts = useBudgetQuery(listLinkedAccounts);
  const unmappedCards = useBudgetQuery(listUnmappedCards).map((card) => ({ ...card, accountId: '' }));
  const mappings = [...unmappedCards, ...useBudgetQuery(listCardMappings)];
  const [editedMapping, setEditedMapping] = useState<CardMapping | null>(null);
  const openBankSync = (): void => router.navigate('/bank-sync');

  function renderMapping(mapping: CardMapping): ReactElement {
    const account = accounts.find(({ id, isClosed }) => id === mapping.accountId && !isClosed);
    return (
      <ListRow
        key={mapping.card}
        title={describeCard(t, mapping.card)}
        titleColor={account ? undefined : 'warning'}
        icon={account ? IMPORT_ICONS[mapping.source] : ICONS.warning}
        value={account?.name ?? t('Not mapped')}
        onPress={() => setEditedMapping(mapping)}
      />
    );
  }

  return (
    <ScrollScreen>
      {listSections(t).map(({ source, title, addTitle, footer }) => (
        <Section key={source} title={title} footer={footer}>
          {mappings.filter((mapping) => mapping.source === source).map(renderMapping)}
          <ListRow
            title={addTitle}
            titleColor="accent"
            icon={ICONS.add}
            accessory={null}
            onPress={() => setEditedMapping({ source, card: '', accountId: '' })}
          />
        </Section>
      ))}
      <Section title={t('Bank Accounts')}>
        {linkedAccounts.map(({ accountId, name, bankName, officialName }) => (
          <ListRow
            key={accountId}
            title={officialName ?? bankName ?? t('Bank account')}
            icon={IMPORT_ICONS.bank}
            value={name}
            onPress={openBankSync}
          />
        ))}
        {linkedAccounts.length === 0 && (
          <ListRow title={t('Set Up Bank Sync')} icon={IMPORT_ICONS.bank} onPress={openBankSync} />
        )}
      </Section>
      {walletSource.isAvailable() && <WalletSection />}
      {editedMapping !== null && (
        <CardMappingSheet initialMapping={editedMapping} onClose={() => setEditedMapping(null)} />
      )}
    </ScrollScreen>
  );
}
