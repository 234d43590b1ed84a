import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';

/** Most calculations end sooner, and a skeleton would only flash. */
const SKELETON_DELAY_MS = 300;

/**
 * Replaces the figures of a card until they are calculated. It reserves their usual height, so that the list does not
 * mount, and so calculate, the cards below the screen.
 */
export function CardPlaceholder({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [hasSkeleton, setHasSkeleton] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSkeleton(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={isCompact ? styles.compactPlaceholder : styles.placeholder}>
      {hasSkeleton && <View role="progressbar" aria-label={t('Calculating')} style={styles.headline} />}
      {hasSkeleton && !isCompact && <View style={styles.chart} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { height: 160, gap: SPACING.md },
  compactPlaceholder: {
    height: TYPOGRAPHY.caption.lineHeight + TYPOGRAPHY.title.lineHeight,
    justifyContent: 'flex-end',
  },
  headline: {
    width: '60%',
    height: TYPOGRAPHY.title.lineHeight,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  chart: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
