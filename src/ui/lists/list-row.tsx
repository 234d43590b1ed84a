import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Icon, type IconSource } from '../elements/icon';
import { ICONS } from '../elements/icons';
import { Text } from '../elements/text';
import { MIN_TOUCH_SIZE, SPACING, type ColorRole } from '../theme/theme';
import { Touchable, type TouchableProps } from '../controls/touchable';
import { useIsLargeText } from '../theme/use-is-large-text';

export interface ListRowProps extends Pick<
  TouchableProps,
  'aria-label' | 'aria-selected' | 'aria-valuetext' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  icon?: IconSource;
  /** Text truncates before the title does. An element, such as an amount, keeps its width. */
  value?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  accessory?: ReactNode;
  /** Highlights the row whose detail is open beside the list. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  value,
  accessory,
  isSelected = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function handlePress(): void {
    // The keyboard would cover what the row opens, or return when that closes.
    Keyboard.dismiss();
    onPress?.();
  }

  const content = (
    <>
      {icon && <Icon source={icon} color={titleColor ?? 'accent'} />}
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View style={styles.titles}>
          <Text color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text
            color="textSecondary"
            numberOfLines={isLargeText ? undefined : 1}
            style={!isLargeText && styles.textValue}
          >
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {accessory === undefined && onPress ? <Icon source={ICONS.chevronForward} size={16} /> : accessory}
    </>
  );
  return onPress ? (
    <Touchable
      aria-selected={isSelected || undefined}
      {...accessibilityProps}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} accessible={!accessory} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  selectedRow: { backgroundColor: colors.accentFill },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  stackedContent: { flex: 1, alignItems: 'flex-start' },
  titles: { flexShrink: 1 },
  textValue: { flexShrink: 0, maxWidth: '65%' },
}));
