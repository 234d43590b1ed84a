import { foldText } from '../../foundation/text/fold-text';
import type { Database } from '../../storage/database/database';
import type { AccountKind } from './account-kind';
import { listAccounts, type Account } from './list-accounts';

/** Matched against the folded name. The first match applies, so "Visa Debit" and "Cash Back Card" are not misread. */
const NAME_PATTERNS: [AccountKind, RegExp][] = [
  ['checking', /\b(checking|chequing|current|debito?|courant|corriente|corrente|giro\w*)\b/],
  [
    'savings',
    /\b(savings?|invest\w*|brokerage|retirement|pension|401k|ira|isa|epargne|livret|ahorros?|sparkonto|tagesgeld)\b/,
  ],
  ['loan', /\b(loans?|mortgage|heloc|darlehen|hypothek|hipoteca|prestamo|pret)\b/],
  [
    'credit',
    /\b(credit(?! union)|visa|mastercard|amex|american express|discover|kreditkarte|(?<!gift |prepaid )card)\b/,
  ],
  ['cash', /\b(cash(?! back| rewards)|wallet|bargeld|efectivo|especes)\b/],
];

/** Returns the open accounts that have no stored kind, as the official app creates them, each with a guessed `kind`. */
export function guessAccountKinds(database: Database): Account[] {
  const rows = database.selectRows<{ id: string }>("SELECT id FROM accounts WHERE IFNULL(type, '') = ''");
  return listAccounts(database)
    .filter((account) => !account.isClosed && rows.some(({ id }) => id === account.id))
    .map((account) => ({ ...account, kind: guessKind(account) }));
}

function guessKind({ name, balance, isOffBudget }: Account): AccountKind {
  const [namedKind] = NAME_PATTERNS.find(([, pattern]) => pattern.test(foldText(name))) ?? [];
  if (balance >= 0) {
    return namedKind ?? (isOffBudget ? 'savings' : 'checking');
  }
  // Cash cannot be negative, and many cards have the word in their name.
  if (namedKind === undefined || namedKind === 'cash') {
    return isOffBudget ? 'loan' : 'credit';
  }
  return namedKind;
}
