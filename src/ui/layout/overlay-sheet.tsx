import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Platform, Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { IconButton } from '../controls/icon-button';
import { useTapFilter } from '../controls/use-tap-filter';
import { ICONS } from '../elements/icons';
import { Text } from '../elements/text';
import { createStyles } from '../theme/create-styles';
import { SHEET_WIDTH, SPACING } from '../theme/theme';
import { useTranslator } from '../use-translator';

const FADE_DURATION_MS = 150;

export const BACKDROP_STYLE: ViewStyle = { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.4)' };

interface OverlaySheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A sheet as tall as its content, open while it is mounted. On iOS it is a window overlay instead of a presented view
 * controller, so another sheet can open in the same update that closes this one.
 */
export function OverlaySheet({ title, onClose, children }: OverlaySheetProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const navigation = useNavigation();
  const acceptTap = useTapFilter();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true }).start();
  }, [opacity]);
  // The sheet would stay above a route that a link opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  const content = (
    <SafeAreaProvider>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.overlay, { opacity }]}>
        <Pressable aria-hidden onPress={(event) => acceptTap(event) && onClose()} style={BACKDROP_STYLE} />
        <SafeAreaView edges={['bottom']} style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <IconButton
              label={t('Close', { context: 'dismiss' })}
              icon={ICONS.close}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </SafeAreaView>
      </Animated.View>
    </SafeAreaProvider>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: SHEET_WIDTH,
    maxHeight: '90%',
    borderTopStartRadius: SPACING.xl,
    borderTopEndRadius: SPACING.xl,
    borderTopWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingStart: SPACING.xl },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
}));
