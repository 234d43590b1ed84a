import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PermissionDeniedNotice } from '../../components/status/permission-denied-notice';
import { listPayeeLocations } from '../../core/domain/payees/payee-locations';
import { getPreference, setPreference } from '../../core/domain/preferences/preferences';
import { LEARN_CATEGORIES_KEY } from '../../core/domain/rules/learn-categories';
import { CATEGORY_FROM_PAYEE_HISTORY, CENTS_FIRST_INPUT } from '../../core/domain/transactions/transaction-settings';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useNearbyPayees } from '../../hooks/domain/use-nearby-payees';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';

export function TransactionSettingsScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { runCommand } = useBudgetCommands();
  const [isCentsFirst, setIsCentsFirst] = useSetting(CENTS_FIRST_INPUT);
  const [usesPayeeHistory, setUsesPayeeHistory] = useSetting(CATEGORY_FROM_PAYEE_HISTORY);
  const learnsCategories = useBudgetQuery(getPreference, LEARN_CATEGORIES_KEY) !== 'false';

  function setLearnsCategories(isEnabled: boolean): void {
    runCommand({ type: isEnabled ? 'enableCategoryLearning' : 'disableCategoryLearning' }, (change) =>
      setPreference(change, LEARN_CATEGORIES_KEY, String(isEnabled)),
    );
  }

  return (
    <ScrollScreen>
      <Section title={t('Amounts')}>
        <SwitchRow
          title={t('Cents-First Entry')}
          subtitle={t('Type 1250 for 12.50.')}
          value={isCentsFirst}
          onValueChange={setIsCentsFirst}
        />
      </Section>
      <Section
        title={t('Categories')}
        footer={t('Rules come before payee history. Neither replaces a category that you choose.')}
      >
        <SwitchRow
          title={t('Category from Payee History')}
          subtitle={t('Fills in the category last used with the payee.')}
          value={usesPayeeHistory}
          onValueChange={setUsesPayeeHistory}
        />
        <SwitchRow
          title={t('Learn Categories')}
          subtitle={t(
            'Creates a rule when 3 of a payee’s last 5 transactions share a category. Applies on every device.',
          )}
          value={learnsCategories}
          onValueChange={setLearnsCategories}
        />
        <ListRow title={t('Rules')} onPress={() => router.navigate('/rules')} />
      </Section>
      <LocationSection />
    </ScrollScreen>
  );
}

function LocationSection(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { status, setIsEnabled } = useNearbyPayees();
  const locationCount = useBudgetQuery(listPayeeLocations).length;
  if (status === 'unsupported') {
    return (
      <Section title={t('Location')}>
        <ListRow title={t('Suggest Nearby Payees')} subtitle={t('Needs Actual 26.4 or later.')} value={t('Off')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('Location')}
      footer={t(
        'Your location is read only while you add a transaction. Payee locations are part of the budget, so everyone who shares it can see them.',
      )}
    >
      <SwitchRow
        title={t('Suggest Nearby Payees')}
        subtitle={t('Remembers where you use each payee.')}
        value={status === 'on'}
        onValueChange={setIsEnabled}
      />
      {status === 'denied' && (
        <PermissionDeniedNotice
          message={t('Location access is off, so payees are suggested by how often you use them.')}
        />
      )}
      <ListRow
        title={t('Payee Locations')}
        value={String(locationCount)}
        onPress={() => router.navigate('/payee-locations')}
      />
    </Section>
  );
}
