import { useState, type ReactElement, type ReactNode } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { MaskedTextField } from '../../components/amounts/masked-text-field';
import { OptionPicker } from '../../components/pickers/option-picker';
import type { AccountGroup } from '../../core/domain/accounts/account-groups';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { SavePanel } from '../../ui/layout/save-panel';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { TextField } from '../../ui/controls/text-field';
import { useTranslator } from '../../ui/use-translator';
import type { AccountFormState } from './use-account-form';
import { listAccountKindOptions } from '../../components/accounts/list-account-kind-options';

interface AccountFormProps {
  form: AccountFormState;
  onSave: () => void;
  /** Shown before the notes. */
  balanceSection?: ReactNode;
  footer?: ReactNode;
}

const NOTES_STYLE = { minHeight: 96, textAlignVertical: 'top' } as const;

/** Renders the fields and the Save button that a new and an existing account share. */
export function AccountForm({ form, onSave, balanceSection, footer }: AccountFormProps): ReactElement {
  const t = useTranslator();
  const { values, nameError, updateValues } = form;
  const groups = useAccountGroups();
  return (
    <>
      <ScrollScreen>
        <TextField
          label={t('Name')}
          value={values.name}
          onChangeText={(name) => updateValues({ name })}
          error={nameError}
          autoCapitalize="words"
          autoFocus={values.name === ''}
          returnKeyType="done"
        />
        <Section>
          <ChoiceRow
            title={t('Kind')}
            options={listAccountKindOptions(t)}
            selectedId={values.kind}
            onSelect={(kind) => updateValues({ kind })}
          />
          {groups && <GroupRow form={form} groups={groups} />}
        </Section>
        {balanceSection}
        <MaskedTextField
          label={t('Notes')}
          value={values.notes}
          onChangeText={(notes) => updateValues({ notes })}
          multiline
          style={NOTES_STYLE}
        />
        {footer}
      </ScrollScreen>
      <SavePanel onSave={onSave} />
    </>
  );
}

function GroupRow({ form, groups }: { form: AccountFormState; groups: AccountGroup[] }): ReactElement {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { groupId, newGroupName } = form.values;
  const selectedGroup = groups.find((group) => group.id === groupId);
  return (
    <>
      <ListRow
        title={t('Group')}
        value={newGroupName ?? selectedGroup?.name ?? t('None')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={t('Group')}
          options={[{ id: null, title: t('None') }, ...groups.map(({ id, name }) => ({ id, title: name }))]}
          selectedId={newGroupName === undefined ? (selectedGroup?.id ?? null) : undefined}
          onSelect={(id) => form.updateValues({ groupId: id, newGroupName: undefined })}
          onCreate={(name) => form.updateValues({ groupId: null, newGroupName: name })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
