import { type } from 'arktype';
import { listAccounts, type Account } from '../../domain/accounts/list-accounts';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { parseJson } from '../../foundation/text/parse-json';
import { getPreference } from '../../domain/preferences/preferences';
import { findSharedEntity, setSharedEntity, type SharedEntityType } from '../../domain/preferences/shared-entities';

const dayOfMonthSchema = type('1 <= number.integer <= 31');
const cardDaysSchema = type({ statementDay: dayOfMonthSchema, dueDay: dayOfMonthSchema });

/** What the Actuali app stores. It is the default for a card that has no details from this app. */
const actualiCardSchema = type({
  statementDay: dayOfMonthSchema,
  'dueDay?': dayOfMonthSchema.or('null'),
  'dueOffsetDays?': '1 <= number.integer <= 60 | null',
});
const ACTUALI_DEFAULT_DUE_OFFSET_DAYS = 15;

export type CardDays = typeof cardDaysSchema.infer;

export type CardDetails = CardDays | { statementDay: number; dueOffsetDays: number };

export interface CreditCard {
  account: Account;
  details: CardDetails;
}

const CARD_ENTITY: SharedEntityType<CardDays> = { name: 'credit_card', schema: cardDaysSchema };

/**
 * Returns whether `account` is an open card. Statement days from Actuali make an account of any kind a card, because
 * Actual sets no kind.
 */
export function isCreditCard(database: Database, account: Account | undefined): boolean {
  return (
    account?.isClosed === false && (account.kind === 'credit' || findActualiDetails(database, account.id) !== null)
  );
}

/** Lists the open credit card accounts that have a statement day. */
export function listCreditCards(database: Database): CreditCard[] {
  return listAccounts(database)
    .filter((account) => isCreditCard(database, account))
    .flatMap((account) => {
      const details = findSharedEntity(database, CARD_ENTITY, account.id) ?? findActualiDetails(database, account.id);
      return details === null ? [] : { account, details };
    });
}

export function saveCardDays(change: Change, accountId: string, days: CardDays): void {
  setSharedEntity(change, CARD_ENTITY, accountId, cardDaysSchema.assert(days));
}

function findActualiDetails(database: Database, accountId: string): CardDetails | null {
  const card = parseJson(getPreference(database, `actuali:credit_card:${accountId}`), actualiCardSchema);
  if (card === null) {
    return null;
  }
  const { statementDay, dueDay, dueOffsetDays } = card;
  return dueDay
    ? { statementDay, dueDay }
    : { statementDay, dueOffsetDays: dueOffsetDays ?? ACTUALI_DEFAULT_DUE_OFFSET_DAYS };
}
