import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { createStyles } from '../theme/create-styles';
import { Text } from '../elements/text';
import { SPACING } from '../theme/theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.sm },
}));
