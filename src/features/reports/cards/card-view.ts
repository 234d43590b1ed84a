import type { Href } from 'expo-router';
import type { ComponentType } from 'react';
import type { CardData } from '../../../core/reports/cards/card-type';
import type { CardMeta } from '../../../core/reports/dashboards/card-definition';
import type { IconSource } from '../../../ui/elements/icon';

export interface CardBodyProps<Meta, Data> {
  /** The meta that `data` was calculated for. */
  meta: Meta;
  data: Data;
}

export interface CardSettingsProps<Meta> {
  meta: Meta;
  /** Sets the keys of `patch`. Save is disabled while the type's schema rejects the result. */
  onChange: (patch: Partial<Meta>) => void;
}

export interface CardFullViewProps<Meta, Data> extends CardBodyProps<Meta, Data> {
  name: string;
  /** Shows the card with the keys of `patch`, and offers to save them. */
  onChange: (patch: Partial<Meta>) => void;
}

/** The screens of one card type. Their frames show the name, the dates and any failure. */
export interface CardView<Meta = CardMeta, Data = CardData> {
  icon: IconSource;
  /** The card shows one figure, so two fit side by side. */
  isCompact?: boolean;
  /** The editor offers `meta.conditions` and `meta.conditionsOp`. */
  hasFilter?: boolean;
  /** The content of the card on the Reports tab. The whole card is one button, so it contains no control. */
  Body: ComponentType<CardBodyProps<Meta, Data>>;
  /** Fills the screen under the dates, and scrolls. */
  FullView: ComponentType<CardFullViewProps<Meta, Data>>;
  /** The editor's sections, apart from the name, the time frame and the filter. */
  Settings?: ComponentType<CardSettingsProps<Meta>>;
  /** Returns the route that replaces the editor, for a new card on `pageId` or for a stored card. */
  getEditorPath?: (target: { pageId: string } | { cardId: string; meta: Meta }) => Href;
}
