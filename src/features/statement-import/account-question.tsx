import { useState, type ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import { maskCardNumbers } from '../../core/imports/mask-card-numbers';
import type { AccountAssignment } from '../../core/imports/sources/statement/create-account-resolver';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

interface AccountQuestionProps {
  assignments: AccountAssignment[];
  onAnswer: (assignments: AccountAssignment[]) => void;
}

export function AccountQuestion({ assignments: initialAssignments, onAnswer }: AccountQuestionProps): ReactElement {
  const t = useTranslator();
  const accounts = useOpenAccounts();
  const [assignments, setAssignments] = useState(initialAssignments);
  if (accounts.length === 0) {
    return (
      <EmptyState
        title={t('No accounts yet')}
        message={t('Add an account on the Accounts tab, and choose the file again.')}
      />
    );
  }
  if (assignments.length === 1) {
    return (
      <ScrollScreen>
        <Section title={t('Which account is this file for?')}>
          {accounts.map(({ id, name, balance }) => (
            <ListRow
              key={id}
              title={name}
              value={<AmountText amount={balance} color="textSecondary" />}
              onPress={() => onAnswer(assignments.map(({ fileAccount }) => ({ fileAccount, accountId: id })))}
            />
          ))}
        </Section>
      </ScrollScreen>
    );
  }
  return (
    <>
      <ScrollScreen>
        <Section
          title={t('Where does each account in this file go?')}
          footer={t('Your choices are remembered for the next file.')}
        >
          {assignments.map((assignment) => (
            <AssignmentRow
              key={assignment.fileAccount}
              assignment={assignment}
              assignments={assignments}
              onAnswer={setAssignments}
            />
          ))}
        </Section>
      </ScrollScreen>
      <SavePanel
        label={t('Continue')}
        isDisabled={assignments.some(({ accountId }) => accountId === undefined)}
        onSave={() => onAnswer(assignments)}
      />
    </>
  );
}

/** A row that changes `assignment`, which is one of `assignments`. */
export function AssignmentRow({
  assignment,
  assignments,
  onAnswer,
}: AccountQuestionProps & { assignment: AccountAssignment }): ReactElement {
  const t = useTranslator();
  const isOnlyAccount = assignments.length === 1;
  const accountOptions = useOpenAccounts().map(({ id, name }) => ({ id, title: name }));
  return (
    <ChoiceRow<string | null>
      title={(!isOnlyAccount && maskCardNumbers(assignment.fileAccount)) || t('Account')}
      options={isOnlyAccount ? accountOptions : [...accountOptions, { id: null, title: t('Don’t Import') }]}
      selectedId={assignment.accountId === undefined ? '' : assignment.accountId}
      onSelect={(accountId) =>
        onAnswer(assignments.map((other) => (other === assignment ? { ...other, accountId } : other)))
      }
    />
  );
}

function useOpenAccounts(): Account[] {
  return useBudgetQuery(listAccounts).filter(({ isClosed }) => !isClosed);
}
