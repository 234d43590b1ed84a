import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { SHOULD_APPROVE_AUTOMATICALLY } from '../../core/imports/import-preferences';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { IMPORT_ICONS } from './import-icons';

export function ImportOptions(): ReactElement {
  const router = useRouter();
  const [shouldApprove, setShouldApprove] = useBudgetSetting(SHOULD_APPROVE_AUTOMATICALLY);
  return (
    <>
      <Section footer="From the next sync, bank and Wallet transactions go straight to their accounts. Messages still wait here.">
        <SwitchRow title="Approve Automatically" value={shouldApprove} onValueChange={setShouldApprove} />
      </Section>
      <Section>
        <ListRow title="Paste Bank Message" icon={ICONS.paste} onPress={() => router.navigate('/paste-message')} />
        <ListRow title="Bank Sync" icon={IMPORT_ICONS.bank} onPress={() => router.navigate('/bank-sync')} />
        <ListRow
          title="Card & Account Mapping"
          icon={ICONS.creditCard}
          onPress={() => router.navigate('/card-mapping')}
        />
      </Section>
    </>
  );
}
