import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import { APP_LOCK_TIMEOUT_MS, IS_APP_LOCK_ENABLED } from '../../core/runtime/auth/app-lock';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { useAppLock } from './app-lock-gate';

const TIMEOUT_MINUTE_COUNTS = [0, 1, 5, 15];

export function PrivacyScreen(): ReactElement {
  const t = useTranslator();
  const appLock = useAppLock();
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  const [isAppLockEnabled] = useSetting(IS_APP_LOCK_ENABLED);
  const [timeoutMs, setTimeoutMs] = useSetting(APP_LOCK_TIMEOUT_MS);
  const appLockFooter =
    Platform.OS === 'ios'
      ? t('Asks for Face ID, Touch ID or your passcode, and blurs the app in the app switcher.')
      : t('Asks for your fingerprint, face or screen lock, hides the app in Recents, and blocks screenshots.');
  const lockMutation = useMutation({
    mutationFn: (isEnabled: boolean) => appLock.setEnabled(isEnabled),
    onError: (error) => showErrorToast(describeError(t, error)),
  });
  return (
    <ScrollScreen>
      <Section footer={t('Shows ••• instead of amounts in the app, widgets, notifications and shortcuts.')}>
        <SwitchRow
          title={t('Hide Balances')}
          icon={ICONS.hidden}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
      </Section>
      <Section footer={appLockFooter}>
        <SwitchRow
          title={t('App Lock')}
          icon={ICONS.lock}
          value={isAppLockEnabled}
          onValueChange={lockMutation.mutate}
        />
        {isAppLockEnabled && (
          <ChoiceRow
            title={t('Lock')}
            icon={{ ios: 'timer', material: 'timer' }}
            options={listTimeoutOptions(t)}
            selectedId={timeoutMs}
            onSelect={setTimeoutMs}
          />
        )}
      </Section>
      {lockMutation.data === 'unavailable' && (
        <ErrorText message={t('App Lock needs a passcode or screen lock. Set one in your phone’s settings first.')} />
      )}
      <Section
        title={t('Always On')}
        footer={
          Platform.OS === 'ios' ? t('iOS does back up the names and balances that your widgets show.') : undefined
        }
      >
        <ListRow
          title={t('Only Your Server')}
          subtitle={t('No analytics, and no other connections.')}
          icon={ICONS.server}
        />
        <ListRow
          title={t('Not in Phone Backups')}
          subtitle={t('Your budgets and sign-in are left out of this phone’s cloud backup.')}
          icon={{ ios: 'icloud.slash', material: 'cloud_off' }}
        />
      </Section>
    </ScrollScreen>
  );
}

/** Returns the options for `APP_LOCK_TIMEOUT_MS`. An option's `id` is its timeout in milliseconds. */
function listTimeoutOptions(t: Translator): PickerOption<number>[] {
  return TIMEOUT_MINUTE_COUNTS.map((count) => ({
    id: count * 60_000,
    title:
      count === 0
        ? t('Immediately')
        : t('After {{count}} minutes', { count, defaultValue_one: 'After {{count}} minute' }),
  }));
}
