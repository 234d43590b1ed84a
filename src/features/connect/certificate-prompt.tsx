import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface CertificatePromptProps {
  fingerprint: string;
  /** Whether this device has connected to the same address with another certificate. */
  hasChanged: boolean;
  onTrust: () => void;
}

const EIGHT_BYTES_PATTERN = /((?:\w\w:){7}\w\w):/g;

export function CertificatePrompt({ fingerprint, hasChanged, onTrust }: CertificatePromptProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const color = hasChanged ? 'negative' : 'warning';
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon source={ICONS.warning} color={color} />
        <Text role="alert" variant="headline" color={color} style={styles.title}>
          {hasChanged ? t('The certificate has changed') : t('Trust this certificate?')}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {hasChanged
          ? t('If nobody replaced it on your server, this network may be intercepting the connection.')
          : t('Your phone can’t verify it, which is usual for a self-signed certificate.')}{' '}
        {t('Trust it only if this SHA-256 fingerprint matches your server’s.')}
      </Text>
      <Text variant="secondary" selectable style={styles.fingerprint}>
        {fingerprint.replace(EIGHT_BYTES_PATTERN, '$1\n')}
      </Text>
      <Button variant={hasChanged ? 'destructive' : 'secondary'} label={t('Trust Certificate')} onPress={onTrust} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  fingerprint: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
    // eslint-disable-next-line no-restricted-syntax -- A font name is not translated.
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    textAlign: 'center',
  },
}));
