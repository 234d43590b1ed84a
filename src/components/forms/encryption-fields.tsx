import { useState, type ReactElement } from 'react';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { NewPasswordFields, useNewPassword, type NewPassword } from './new-password-fields';

interface Encryption {
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
  newPassword: NewPassword;
  /** Undefined while encryption is off. */
  keyPassword: string | undefined;
  /** Returns whether the input is valid. Errors are shown from the first call on. */
  validateInput: () => boolean;
}

/** Returns the state of `EncryptionFields`. */
export function useEncryption(): Encryption {
  const [isEnabled, setIsEnabled] = useState(false);
  const newPassword = useNewPassword();
  return {
    isEnabled,
    setIsEnabled,
    newPassword,
    keyPassword: isEnabled ? newPassword.password : undefined,
    validateInput: () => !isEnabled || newPassword.validateInput(),
  };
}

/** Offers end-to-end encryption for a budget that is about to reach a server. */
export function EncryptionFields({
  encryption,
  onSubmit,
}: {
  encryption: Encryption;
  onSubmit: () => void;
}): ReactElement {
  const t = useTranslator();
  const { isEnabled, setIsEnabled, newPassword } = encryption;
  return (
    <>
      <Section
        footer={
          isEnabled
            ? t('Every device needs the key password to open the budget. Nobody can recover it if you forget it.')
            : t('With encryption, your server can’t read the budget.')
        }
      >
        <SwitchRow title={t('End-to-End Encryption')} value={isEnabled} onValueChange={setIsEnabled} />
      </Section>
      {isEnabled && <NewPasswordFields label={t('New key password')} newPassword={newPassword} onSubmit={onSubmit} />}
    </>
  );
}
