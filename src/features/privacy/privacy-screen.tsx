import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { describeError } from '../../core/foundation/errors/describe-error';
import { APP_LOCK_TIMEOUT_MS, IS_APP_LOCK_ENABLED } from '../../core/runtime/auth/app-lock';
import { HIDE_BALANCES } from '../../core/storage/settings/display-settings';
import { useSetting } from '../../hooks/runtime/use-setting';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useAppLock } from './use-app-lock';

const TIMEOUT_OPTIONS = [
  { id: 0, title: 'Immediately' },
  { id: 60_000, title: 'After 1 minute' },
  { id: 300_000, title: 'After 5 minutes' },
  { id: 900_000, title: 'After 15 minutes' },
];

const APP_LOCK_FOOTER =
  Platform.OS === 'ios'
    ? 'Asks for Face ID, Touch ID or your passcode, and blurs the app in the app switcher.'
    : 'Asks for your fingerprint, face or screen lock, hides the app in Recents, and blocks screenshots.';

export function PrivacyScreen(): ReactElement {
  const appLock = useAppLock();
  const [areBalancesHidden, setAreBalancesHidden] = useSetting(HIDE_BALANCES);
  const [isAppLockEnabled] = useSetting(IS_APP_LOCK_ENABLED);
  const [timeoutMs, setTimeoutMs] = useSetting(APP_LOCK_TIMEOUT_MS);
  const lockChange = useMutation({
    mutationFn: (isEnabled: boolean) => appLock.setEnabled(isEnabled),
    onError: (error) => showErrorToast(describeError(error)),
  });
  return (
    <ScrollScreen>
      <Section footer="Shows ••• instead of amounts in the app, widgets, notifications and shortcuts.">
        <SwitchRow
          title="Hide Balances"
          icon={ICONS.hidden}
          value={areBalancesHidden}
          onValueChange={setAreBalancesHidden}
        />
      </Section>
      <Section footer={APP_LOCK_FOOTER}>
        <SwitchRow title="App Lock" icon={ICONS.lock} value={isAppLockEnabled} onValueChange={lockChange.mutate} />
        {isAppLockEnabled && (
          <ChoiceRow
            title="Lock"
            icon={{ ios: 'timer', material: 'timer' }}
            options={TIMEOUT_OPTIONS}
            selectedId={timeoutMs}
            onSelect={setTimeoutMs}
          />
        )}
      </Section>
      {lockChange.data === 'unavailable' && (
        <ErrorText message="App Lock needs a passcode or screen lock. Set one in your phone’s settings first." />
      )}
      <Section title="Always On">
        <ListRow title="Only Your Server" subtitle="No analytics, and no other connections." icon={ICONS.server} />
        <ListRow
          title="Not in Phone Backups"
          subtitle="Your budgets and sign-in are left out of this phone’s cloud backup."
          icon={{ ios: 'icloud.slash', material: 'cloud_off' }}
        />
      </Section>
    </ScrollScreen>
  );
}
