import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PasswordForm } from '../../components/forms/password-form';
import { toCalendarDate } from '../../core/foundation/dates/calendar-date';
import { DATE_FORMATS, formatDate } from '../../core/foundation/dates/format-date';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import {
  hasExpired,
  loadClientCertificate,
  type ClientCertificate,
  type ClientIdentity,
  type ClientIdentityProvider,
} from '../../core/server/client-certificate';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import type { IconSource } from '../../ui/elements/icon';
import { StatusSummary } from '../../ui/elements/status-summary';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { useTranslator } from '../../ui/use-translator';

const CERTIFICATE_ICON: IconSource = { ios: 'person.badge.key', material: 'badge' };

interface ClientCertificateRowProps {
  certificate: ClientCertificate | undefined;
  /** The sheet waits for these two, and shows a rejection. */
  onReplace: (certificate: ClientCertificate) => void | Promise<void>;
  onRemove: () => void | Promise<void>;
}

export function ClientCertificateRow(props: ClientCertificateRowProps): ReactElement {
  const t = useTranslator();
  const provider = useServices().clientIdentityProvider;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { certificate } = props;
  if (provider === null) {
    return <ListRow title={t('Client Certificate')} icon={CERTIFICATE_ICON} value={t('Unavailable')} />;
  }
  return (
    <>
      <ListRow
        title={t('Client Certificate')}
        titleColor={certificate && hasExpired(certificate) ? 'negative' : undefined}
        subtitle={certificate && `${certificate.subject} · ${describeExpiry(t, certificate)}`}
        icon={CERTIFICATE_ICON}
        value={certificate ? undefined : t('None')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ClientCertificateSheet {...props} provider={provider} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface ClientCertificateSheetProps extends ClientCertificateRowProps {
  provider: ClientIdentityProvider;
  onClose: () => void;
}

function ClientCertificateSheet({
  provider,
  certificate,
  onReplace,
  onRemove,
  onClose,
}: ClientCertificateSheetProps): ReactElement {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const [encryptedFileBase64, setEncryptedFileBase64] = useState<string | null>(null);
  const task = useExclusiveMutation({ mutationFn: (runTask: () => Promise<void>) => runTask() });

  async function importIdentity(identity: ClientIdentity): Promise<void> {
    const newCertificate = await loadClientCertificate(provider, identity);
    await onReplace(newCertificate);
    setEncryptedFileBase64(null);
  }

  async function pickIdentity(): Promise<void> {
    const identity = await provider.pickIdentity();
    if (identity === null) {
      return;
    }
    setEncryptedFileBase64(null);
    await importIdentity(identity).catch((error: unknown) => {
      // Decrypting a file with the empty password can also fail as a decoding error.
      const isUnreadable = ['invalidCertificatePassword', 'invalidClientCertificate'].includes(toAppError(error).code);
      if (!isUnreadable || !('pkcs12Base64' in identity)) {
        throw error;
      }
      setEncryptedFileBase64(identity.pkcs12Base64);
    });
  }

  async function removeCertificate(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('Remove this client certificate?'),
      message: t('If your server requires one, this address stops working until you add another.'),
      confirmLabel: t('Remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onRemove();
    }
  }

  if (encryptedFileBase64 !== null) {
    return (
      <Sheet title={t('Client Certificate')} onClose={onClose}>
        <ScrollScreen>
          <PasswordForm
            label={t('File password')}
            autoComplete="off"
            submitLabel={t('Import')}
            error={task.error}
            isSubmitting={task.isPending}
            onSubmit={(password) => task.mutate(() => importIdentity({ pkcs12Base64: encryptedFileBase64, password }))}
          />
          <Button variant="plain" label={t('Choose Another File')} onPress={() => task.mutate(pickIdentity)} />
        </ScrollScreen>
      </Sheet>
    );
  }
  const pickControls = (
    <>
      {task.error && <ErrorText message={describeError(t, task.error)} />}
      <Button
        variant={certificate && !hasExpired(certificate) ? 'secondary' : 'primary'}
        label={certificate ? t('Replace Certificate') : t('Choose Certificate')}
        isLoading={task.isPending}
        onPress={() => task.mutate(pickIdentity)}
      />
    </>
  );
  return (
    <Sheet title={t('Client Certificate')} closeLabel={t('Done')} onClose={onClose}>
      <ScrollScreen>
        {certificate ? (
          <StatusSummary
            tone={hasExpired(certificate) ? 'negative' : 'positive'}
            icon={CERTIFICATE_ICON}
            title={certificate.subject}
            message={describeExpiry(t, certificate)}
          >
            {pickControls}
            <Button variant="destructive" label={t('Remove')} onPress={() => task.mutate(removeCertificate)} />
          </StatusSummary>
        ) : (
          <StatusSummary
            tone="accent"
            icon={CERTIFICATE_ICON}
            title={t('No client certificate')}
            message={t('You need one only if a proxy in front of your server asks each device to identify itself.')}
          >
            {pickControls}
          </StatusSummary>
        )}
        <Text variant="secondary" color="textSecondary">
          {Platform.select({
            ios: t(
              'Save the .p12 or .pfx file in Files first. The app keeps it in the Keychain, for this address only.',
            ),
            default: t(
              'Install a new certificate on this phone first: search Settings for “user certificate”. The app uses it for this address only.',
            ),
          })}
        </Text>
      </ScrollScreen>
    </Sheet>
  );
}

function describeExpiry(t: Translator, certificate: ClientCertificate): string {
  // No budget, and so no date format, may be open.
  const date = formatDate(t, toCalendarDate(certificate.expiresAt), DATE_FORMATS[0], 'shortMonthDayYear');
  return hasExpired(certificate) ? t('Expired {{date}}', { date }) : t('Expires {{date}}', { date });
}
