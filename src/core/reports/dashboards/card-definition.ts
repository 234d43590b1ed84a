import { type } from 'arktype';
import { createRejection, createSuccess, type Result } from '../../foundation/errors/result';
import type { Translator } from '../../foundation/i18n/translator';
import { parseJson } from '../../foundation/text/parse-json';
import type { Database } from '../../storage/database/database';
import { getCardType, isCardTypeId, type CardTypeId } from './card-types';
import type { Card } from './list-pages';

/** The content of `dashboard.meta`, including the keys that this app does not know. */
export type CardMeta = Record<string, unknown>;

/** A supported type, and a meta that its schema accepts. */
export interface CardDefinition {
  typeId: CardTypeId;
  meta: CardMeta;
}

export type CardRejection = 'unsupportedType' | 'unsupportedOption' | 'corruptMeta';

const storedMetaSchema = type('Record<string, unknown>').narrow((meta) => !Array.isArray(meta));

/** Returns `{}` for a card without meta, and null when `metaJson` is not the JSON of an object. */
export function parseCardMeta(metaJson: string | null): CardMeta | null {
  return metaJson === null || metaJson === 'null' ? {} : parseJson(metaJson, storedMetaSchema);
}

export function hasMetaChanges(meta: CardMeta, patch: CardMeta): boolean {
  return JSON.stringify({ ...meta, ...patch }) !== JSON.stringify(meta);
}

export function validateCard(typeId: string, meta: CardMeta | null): Result<CardDefinition, CardRejection> {
  if (!isCardTypeId(typeId)) {
    return createRejection('unsupportedType');
  }
  if (meta === null) {
    return createRejection('corruptMeta');
  }
  // Actual gives a null option its default value.
  const presentMeta = Object.fromEntries(Object.entries(meta).filter(([, value]) => (value ?? null) !== null));
  return getCardType(typeId).metaSchema(presentMeta) instanceof type.errors
    ? createRejection('unsupportedOption')
    : createSuccess({ typeId, meta: presentMeta });
}

export function parseCard({ typeId, metaJson }: Card): Result<CardDefinition, CardRejection> {
  return validateCard(typeId, parseCardMeta(metaJson));
}

export function describeCardRejection(t: Translator, rejection: CardRejection): string {
  switch (rejection) {
    case 'unsupportedType':
      return t('This app can’t show this kind of card. Open it in Actual.');
    case 'unsupportedOption':
      return t('This card has a setting that this app doesn’t know. Open it in Actual.');
    case 'corruptMeta':
      return t('This card’s settings can’t be read. Remove it and add it again.');
  }
}

/** Returns the title that a card shows, or null when it has none, as a Markdown card does. */
export function findCardName(database: Database, t: Translator, typeId: string, meta: CardMeta | null): string | null {
  const storedName = typeof meta?.name === 'string' ? meta.name : '';
  if (!isCardTypeId(typeId)) {
    return storedName || (typeId === 'monte-carlo-card' ? t('Monte Carlo Analysis') : null);
  }
  const cardType = getCardType(typeId);
  if (cardType.findName === undefined) {
    return storedName || cardType.getDefaultName(t);
  }
  const definition = validateCard(typeId, meta);
  return definition.isOk ? cardType.findName(database, definition.value.meta) : null;
}

/** Returns the text that identifies a card in a header, in a list and in History. */
export function getCardLabel(database: Database, t: Translator, typeId: string, meta: CardMeta | null): string {
  const name = findCardName(database, t, typeId, meta);
  return name ?? (isCardTypeId(typeId) ? getCardType(typeId).getDefaultName(t) : t('Unknown Card'));
}

export function listCardLabels(database: Database, t: Translator, cards: Card[]): { id: string; title: string }[] {
  return cards.map(({ id, typeId, metaJson }) => ({
    id,
    title: getCardLabel(database, t, typeId, parseCardMeta(metaJson)),
  }));
}
