import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ServerEndpoint } from '../../core/server/send-server-request';
import { createStyles } from '../../ui/theme/create-styles';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';

/** Shows where a password will go, since the typed address may lack the scheme. */
export function ConnectionStatus({ endpoint: { serverUrl } }: { endpoint: ServerEndpoint }): ReactElement {
  const styles = useStyles();
  const isEncrypted = serverUrl.startsWith('https:');
  const color = isEncrypted ? 'positive' : 'warning';
  return (
    <View style={styles.status}>
      <Icon source={isEncrypted ? ICONS.lock : ICONS.unlocked} color={color} size={16} />
      <Text variant="caption" color={color} aria-live="polite" style={styles.text}>
        {isEncrypted ? 'Encrypted' : 'Unencrypted'} connection to {serverUrl}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
}));
