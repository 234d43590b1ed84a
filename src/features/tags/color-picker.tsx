import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { Touchable } from '../../ui/controls/touchable';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const TAG_COLORS: { getName: LazyText; color: string | null }[] = [
  { getName: (t) => t('Default'), color: null },
  { getName: (t) => t('Red'), color: '#D32F2F' },
  { getName: (t) => t('Orange'), color: '#FB8C00' },
  { getName: (t) => t('Yellow'), color: '#FDD835' },
  { getName: (t) => t('Lime'), color: '#AED581' },
  { getName: (t) => t('Green'), color: '#2E7D32' },
  { getName: (t) => t('Teal'), color: '#00796B' },
  { getName: (t) => t('Sky'), color: '#81D4FA' },
  { getName: (t) => t('Blue'), color: '#1565C0' },
  { getName: (t) => t('Indigo'), color: '#3F3DA8' },
  { getName: (t) => t('Purple'), color: '#7B1FA2' },
  { getName: (t) => t('Magenta'), color: '#C2185B' },
  { getName: (t) => t('Pink'), color: '#F8BBD0' },
  { getName: (t) => t('Brown'), color: '#6D4C41' },
  { getName: (t) => t('Gray'), color: '#546E7A' },
];

interface ColorPickerProps {
  selectedColor: string | null;
  onSelect: (color: string | null) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const normalizedColor = selectedColor?.toUpperCase() ?? null;
  return (
    <View role="radiogroup" aria-label={t('Color')} style={styles.grid}>
      {TAG_COLORS.map(({ getName, color }) => (
        <Touchable
          key={color ?? 'default'}
          role="radio"
          aria-label={getName(t)}
          aria-checked={color === normalizedColor}
          onPress={() => onSelect(color)}
          style={styles.cell}
        >
          <View style={[styles.ring, color === normalizedColor && styles.selectedRing]}>
            <View style={[styles.swatch, color !== null && { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, padding: SPACING.md },
  cell: { width: '20%', alignItems: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
}));
