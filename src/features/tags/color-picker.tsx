import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';

const TAG_COLORS = [
  { name: 'Default', color: null },
  { name: 'Red', color: '#D32F2F' },
  { name: 'Orange', color: '#FB8C00' },
  { name: 'Yellow', color: '#FDD835' },
  { name: 'Lime', color: '#AED581' },
  { name: 'Green', color: '#2E7D32' },
  { name: 'Teal', color: '#00796B' },
  { name: 'Sky', color: '#81D4FA' },
  { name: 'Blue', color: '#1565C0' },
  { name: 'Indigo', color: '#3F3DA8' },
  { name: 'Purple', color: '#7B1FA2' },
  { name: 'Magenta', color: '#C2185B' },
  { name: 'Pink', color: '#F8BBD0' },
  { name: 'Brown', color: '#6D4C41' },
  { name: 'Gray', color: '#546E7A' },
];

interface ColorPickerProps {
  selectedColor: string | null;
  onSelect: (color: string | null) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  const normalizedColor = selectedColor?.toUpperCase() ?? null;
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {TAG_COLORS.map(({ name, color }) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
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
