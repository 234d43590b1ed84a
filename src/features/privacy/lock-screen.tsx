import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** Covers the whole window, native sheets included. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  // A link can open a screen underneath. The cover is then mounted again, above any sheet of that screen, and a field
  // that the screen focuses loses its keyboard.
  const pathname = usePathname();
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  const content = (
    <View style={styles.screen}>
      <View style={styles.badge}>
        <Icon source={ICONS.lock} color="accent" size={40} />
      </View>
      <Text role="heading" variant="title" style={styles.title}>
        {t('Budget is locked')}
      </Text>
      <Button label={t('Unlock')} onPress={onUnlock} style={styles.button} />
    </View>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay key={pathname}>{content}</FullWindowOverlay>
  ) : (
    <Modal key={pathname} statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {content}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    backgroundColor: colors.background,
  },
  badge: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  title: { textAlign: 'center' },
  button: { minWidth: 200 },
}));
