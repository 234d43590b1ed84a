import type { BrokenRow } from '../../core/sync/conflicts/broken-rows';
import type { ConflictReason } from '../../core/sync/conflicts/conflict-notices';

export const BROKEN_ROW_TEXTS: Record<BrokenRow['kind'], { title: string; explanation: string }> = {
  closedAccount: {
    title: 'A closed account has a balance',
    explanation: 'No account total counts this money. Repair reopens the account.',
  },
  overwrittenMove: {
    title: 'Two budget changes overlapped',
    explanation:
      'Another device changed this month before it had your change. Repair restores the amounts and the note text that were overwritten.',
  },
  duplicatePosting: {
    title: 'A schedule was posted twice',
    explanation: 'It has two transactions on this date. Repair deletes this one.',
  },
  strayLines: {
    title: 'A removed split still has lines',
    explanation: 'They are hidden, but count as spending. Repair deletes them.',
  },
  duplicateSplit: {
    title: 'A transaction was split twice',
    explanation: 'It has the lines of two devices, so it counts twice. Repair keeps one device’s lines.',
  },
  emptySplit: {
    title: 'A split has no lines',
    explanation: 'The budget doesn’t count it. Repair makes it an ordinary transaction.',
  },
  splitFields: {
    title: 'A split’s lines have another date or account',
    explanation: 'Repair gives them the date and account of their transaction.',
  },
  unbalancedSplit: {
    title: 'A split’s lines don’t add up',
    explanation: 'Repair adds an uncategorized line for the difference.',
  },
  strayCounterpart: {
    title: 'A transfer has only one side',
    explanation: 'The transaction that created this one is no longer a transfer. Repair deletes this one.',
  },
  missingCounterpart: {
    title: 'A transfer has only one side',
    explanation: 'Repair makes it an ordinary transaction without a payee.',
  },
  transferLink: {
    title: 'A transfer’s sides aren’t linked',
    explanation: 'An edit of one side would miss the other. Repair links them.',
  },
  transferAmounts: {
    title: 'A transfer’s sides have different amounts',
    explanation: 'Repair changes this side to match the other.',
  },
  transferCategory: {
    title: 'A transfer is charged to a category',
    explanation: 'The money stays in your budget, so it isn’t spending. Repair removes the category.',
  },
};

export const NOTICE_TEXTS: Record<ConflictReason, string> = {
  overwritten: 'Another device changed this too. Its value was kept instead of yours.',
  replaced: 'Another device changed this too. Your change was later, so it replaced that one.',
  notesCombined: 'Another device edited this note too. It now has the lines of both.',
  remainderAdded:
    'The amount and the split were changed on different devices. An uncategorized line holds the difference.',
  accountReopened: 'The account was closed on one device while its balance changed on another, so it was reopened.',
  deleted: 'This wasn’t applied, because another device deleted the item.',
  reconciled: 'This wasn’t applied, because another device reconciled the transaction.',
  inconsistent: 'This wasn’t applied, because it doesn’t fit another device’s change to the transaction.',
  duplicate: 'This wasn’t applied, because another device had already done it.',
};
