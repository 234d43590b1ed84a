import type { BrokenRow } from '../../core/sync/conflicts/broken-rows';
import type { ConflictReason } from '../../core/sync/conflicts/conflict-notices';
import type { Translator } from '../../core/foundation/i18n/translator';

interface BrokenRowText {
  title: string;
  explanation: string;
}

export function describeBrokenRow(t: Translator, kind: BrokenRow['kind']): BrokenRowText {
  const texts: Record<BrokenRow['kind'], BrokenRowText> = {
    closedAccount: {
      title: t('A closed account has a balance'),
      explanation: t('No account total counts this money. Repair reopens the account.'),
    },
    overwrittenMove: {
      title: t('Two budget changes overlapped'),
      explanation: t(
        'Another device changed this month before it had your change. Repair restores the amounts and the note text that were overwritten.',
      ),
    },
    duplicatePosting: {
      title: t('A schedule was posted twice'),
      explanation: t('It has two transactions on this date. Repair deletes this one.'),
    },
    strayLines: {
      title: t('A removed split still has lines'),
      explanation: t('They are hidden, but count as spending. Repair deletes them.'),
    },
    duplicateSplit: {
      title: t('A transaction was split twice'),
      explanation: t('It has the lines of two devices, so it counts twice. Repair keeps one device’s lines.'),
    },
    emptySplit: {
      title: t('A split has no lines'),
      explanation: t('The budget doesn’t count it. Repair makes it an ordinary transaction.'),
    },
    splitFields: {
      title: t('A split’s lines have another date or account'),
      explanation: t('Repair gives them the date and account of their transaction.'),
    },
    unbalancedSplit: {
      title: t('A split’s lines don’t add up'),
      explanation: t('Repair adds an uncategorized line for the difference.'),
    },
    strayCounterpart: {
      title: t('A transfer has only one side'),
      explanation: t('The transaction that created this one is no longer a transfer. Repair deletes this one.'),
    },
    missingCounterpart: {
      title: t('A transfer has only one side'),
      explanation: t('Repair makes it an ordinary transaction without a payee.'),
    },
    transferLink: {
      title: t('A transfer’s sides aren’t linked'),
      explanation: t('An edit of one side would miss the other. Repair links them.'),
    },
    transferAmounts: {
      title: t('A transfer’s sides have different amounts'),
      explanation: t('Repair changes this side to match the other.'),
    },
    transferCategory: {
      title: t('A transfer is charged to a category'),
      explanation: t('The money stays in your budget, so it isn’t spending. Repair removes the category.'),
    },
  };
  return texts[kind];
}

export function describeConflictReason(t: Translator, reason: ConflictReason): string {
  const texts: Record<ConflictReason, string> = {
    overwritten: t('Another device changed this too. Its value was kept instead of yours.'),
    replaced: t('Another device changed this too. Your change was later, so it replaced that one.'),
    notesCombined: t('Another device edited this note too. It now has the lines of both.'),
    remainderAdded: t(
      'The amount and the split were changed on different devices. An uncategorized line holds the difference.',
    ),
    accountReopened: t(
      'The account was closed on one device while its balance changed on another, so it was reopened.',
    ),
    deleted: t('This wasn’t applied, because another device deleted the item.'),
    reconciled: t('This wasn’t applied, because another device reconciled the transaction.'),
    inconsistent: t('This wasn’t applied, because it doesn’t fit another device’s change to the transaction.'),
    duplicate: t('This wasn’t applied, because another device had already done it.'),
  };
  return texts[reason];
}
