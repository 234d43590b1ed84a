import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { listCardMappings, listUnmappedCards, type CardMapping } from '../../core/imports/card-mappings';
import { listLinkedAccounts } from '../../core/imports/sources/bank/linked-accounts';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { CardMappingSheet } from './card-mapping-sheet';
import { describeCard } from './describe-imports';
import { IMPORT_ICONS } from './import-icons';
import { WalletSection } from './wallet-section';

const SECTIONS = [
  {
    source: 'tap',
    title: 'Wallet Taps',
    addTitle: 'Add Wallet Card',
    footer: 'Log Transaction saves a payment to its card’s account.',
  },
  {
    source: 'message',
    title: 'Bank Messages',
    addTitle: 'Add Last Digits',
    footer: 'A message names a card or an account by its last digits.',
  },
] as const;

export function CardMappingScreen(): ReactElement {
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
        title={describeCard(mapping.card)}
        titleColor={account ? undefined : 'warning'}
        icon={account ? IMPORT_ICONS[mapping.source] : ICONS.warning}
        value={account?.name ?? 'Not mapped'}
        onPress={() => setEditedMapping(mapping)}
      />
    );
  }

  return (
    <ScrollScreen>
      {SECTIONS.map(({ source, title, addTitle, footer }) => (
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
      <Section title="Bank Accounts">
        {linkedAccounts.map(({ accountId, name, bankName, officialName }) => (
          <ListRow
            key={accountId}
            title={officialName ?? bankName ?? 'Bank account'}
            icon={IMPORT_ICONS.bank}
            value={name}
            onPress={openBankSync}
          />
        ))}
        {linkedAccounts.length === 0 && (
          <ListRow title="Set Up Bank Sync" icon={IMPORT_ICONS.bank} onPress={openBankSync} />
        )}
      </Section>
      {walletSource.isAvailable() && <WalletSection />}
      {editedMapping !== null && (
        <CardMappingSheet initialMapping={editedMapping} onClose={() => setEditedMapping(null)} />
      )}
    </ScrollScreen>
  );
}
