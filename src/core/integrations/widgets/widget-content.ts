export const WIDGET_NAMES = ['MonthOverview', 'CategoryBalances', 'AccountBalances'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface WidgetRow {
  label: string;
  amountText: string;
  tone: 'neutral' | 'positive' | 'negative';
  url: string;
}

/**
 * Finished text, because a widget is drawn outside the app. iOS stores it as a property list, which has no null, so an
 * unused field is absent.
 */
export interface WidgetContent {
  title: string;
  /** What a tap outside the rows opens. */
  url: string;
  headline?: WidgetRow;
  /** A widget shows as many of the first rows as fit. */
  rows: WidgetRow[];
  message?: string;
}

export interface WidgetHost {
  updateWidget(name: WidgetName, content: WidgetContent): Promise<void>;
}
