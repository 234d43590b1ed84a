import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { useKeepScreenOn } from '../../hooks/runtime/use-keep-screen-on';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { SPACING } from '../../ui/theme/theme';
import { useTheme } from '../../ui/theme/use-theme';

const CONTENT_STYLE: ViewStyle = { gap: SPACING.lg, padding: SPACING.xxl };

/** Returns a fraction and its setter. The fraction changes in whole percents, so that most steps render nothing. */
export function useProgress(): [number, (fraction: number) => void] {
  const [percent, setPercent] = useState(0);
  return [percent / 100, (fraction) => setPercent(Math.round(fraction * 100))];
}

/** Shows a spinner while `fraction` is 0, and then a bar. */
export function StatementProgress({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  useKeepScreenOn(true);
  return (
    <ScrollScreen>
      <View style={CONTENT_STYLE}>
        <Text color="textSecondary" aria-live="polite" style={{ textAlign: 'center' }}>
          {title}
        </Text>
        {fraction === 0 ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <ProgressBar label={title} fraction={fraction} />
        )}
      </View>
    </ScrollScreen>
  );
}
