import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BudgetNameField, isNameError } from '../../components/forms/budget-name-field';
import { EncryptionFields, useEncryption } from '../../components/forms/encryption-fields';
import { describeError } from '../../core/foundation/errors/describe-error';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import { startUpload } from '../../core/runtime/lifecycle/create-budget';
import { usesServer } from '../../core/runtime/local-budgets/local-budgets';
import { recordError } from '../../core/runtime/logging/error-log';
import { formatServerAddress } from '../../core/server/format-server-address';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useUnmountSignal } from '../../hooks/data/use-unmount-signal';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary } from '../../ui/elements/status-summary';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

export function UploadBudgetScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { localBudget } = useBudgetSession();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  // It is read once, so that the form stays while it closes.
  const [hadServer] = useState(() => usesServer(localBudget));

  if (hadServer) {
    const action = { label: t('Server & Sync'), onPress: () => router.dismissTo('/server-and-sync') };
    return <EmptyState title={t('This budget already has a server')} action={action} />;
  }
  if (serverProfile === null) {
    return (
      <ScrollScreen>
        <StatusSummary
          tone="accent"
          icon={ICONS.server}
          title={t('First, sign in')}
          message={t('You need the address of an Actual server, which you run yourself or rent from a host.')}
        >
          <Button label={t('Connect to Your Server')} onPress={() => router.navigate('/connect')} />
        </StatusSummary>
      </ScrollScreen>
    );
  }
  return <UploadForm serverUrl={serverProfile.serverUrl} />;
}

function UploadForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const runtime = useRuntime();
  const session = useBudgetSession();
  const [name, setName] = useState(session.localBudget.name);
  const encryption = useEncryption();
  const createSignal = useUnmountSignal();
  const { submitForm } = useForm(name !== session.localBudget.name || encryption.newPassword.hasInput);
  const { mutate, error, isPending } = useExclusiveMutation({
    mutationFn: () =>
      startUpload(runtime, session, { name, keyPassword: encryption.keyPassword, signal: createSignal() }),
    onSuccess: () => submitForm(() => true),
    onError: (cause) => recordError(runtime, 'New budget', cause),
  });

  function submitUpload(): void {
    if (encryption.validateInput()) {
      mutate();
    }
  }

  return (
    <>
      <ScrollScreen>
        <Section footer={t('The budget goes there with its whole history, and syncs from then on.')}>
          <ListRow
            title={t('Server')}
            subtitle={formatServerAddress(serverUrl)}
            icon={ICONS.server}
            onPress={() => router.navigate('/connect')}
          />
        </Section>
        <BudgetNameField label={t('Budget name')} name={name} onChange={setName} submitError={error} />
        <EncryptionFields encryption={encryption} onSubmit={submitUpload} />
      </ScrollScreen>
      <SavePanel
        label={t('Upload')}
        errorMessage={error === null || isNameError(error) ? undefined : describeError(t, error)}
        isLoading={isPending}
        onSave={submitUpload}
      />
    </>
  );
}
