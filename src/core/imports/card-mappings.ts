import { type } from 'arktype';
import type { Change } from '../changes/change';
import type { Database } from '../database/database';
import { foldText } from '../encoding/fold-text';
import { getPreference } from '../preferences/preferences';
import { findSharedEntity, listSharedEntities, setSharedEntity } from '../preferences/shared-entities';
import { runImportPipeline } from './import-pipeline';
import { maskCardNumbers } from './mask-card-numbers';
import { IS_PENDING_SQL, selectEntries } from './stored-entries';

const cardMappingSchema = type({
  source: '"tap" | "message"',
  /** The card's name or the suffix of its number. */
  card: 'string',
  accountId: 'string',
});

export type CardMapping = typeof cardMappingSchema.infer;

type Card = Pick<CardMapping, 'source' | 'card'>;

const CARD_MAPPING = { name: 'card_mapping', schema: cardMappingSchema };

/** A name that ends in a suffix is reduced to it, so that "Visa •••• 3308" and "3308" are one card. */
function getCardKey(card: string): string {
  return /(\d{3,4})\W*$/.exec(card)?.[1] ?? foldText(card.trim());
}

export function getCardMappingId({ source, card }: Card): string {
  return `${source}:${getCardKey(maskCardNumbers(card))}`;
}

export function listCardMappings(database: Database): CardMapping[] {
  return listSharedEntities(database, CARD_MAPPING).map((entity) => entity.value);
}

/** Falls back to the mapping that the Actuali app syncs. */
export function findMappedAccountId(database: Database, card: Card): string | null {
  const mapping = findSharedEntity(database, CARD_MAPPING, getCardMappingId(card));
  return mapping?.accountId ?? getPreference(database, `actuali:card_mapping:${getCardKey(card.card)}`);
}

/** Also moves the card's pending imports to the account, where they may match a transaction. */
export function saveCardMapping(change: Change, mapping: CardMapping): void {
  const { source, card, accountId } = mapping;
  const mappingId = getCardMappingId(mapping);
  setSharedEntity(change, CARD_MAPPING, mappingId, { source, card: maskCardNumbers(card.trim()), accountId });
  const entries = selectEntries(change.database, `source = ? AND ${IS_PENDING_SQL}`, [source])
    .filter(({ record }) => record.card !== undefined && getCardMappingId({ source, card: record.card }) === mappingId)
    .map((entry) => ({ ...entry, record: { ...entry.record, accountId } }));
  runImportPipeline(change, entries, { shouldApprove: () => false });
}

export function deleteCardMapping(change: Change, card: Card): void {
  setSharedEntity(change, CARD_MAPPING, getCardMappingId(card), null);
}
