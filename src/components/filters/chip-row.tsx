import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING } from '../../ui/theme/theme';

const CONTENT_STYLE = { gap: SPACING.sm, paddingHorizontal: SPACING.lg };

/** One line of chips that scrolls sideways. The outer view keeps it from growing in a column. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        {children}
      </ScrollView>
    </View>
  );
}
