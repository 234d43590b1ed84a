import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

export function ConnectIntroduction({ hasLocalBudgets }: { hasLocalBudgets: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      {!hasLocalBudgets && (
        <Image source={require('../../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
      )}
      <Text role="heading" variant="display">
        Connect to your server
      </Text>
      <Text color="textSecondary">
        {hasLocalBudgets
          ? 'Sign in to keep syncing. Your budgets and unsent changes stay on this phone.'
          : 'Enter the address of your Actual server. This app talks to nothing else.'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: SPACING.sm },
  logo: { width: 64, height: 64, marginBottom: SPACING.sm },
}));
