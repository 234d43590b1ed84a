import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';

export const CHART_CARD_STYLE = { padding: SPACING.lg, gap: SPACING.md };

export function ChartCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Section>
      <View style={CHART_CARD_STYLE}>{children}</View>
    </Section>
  );
}
