import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../elements/icon';
import { ICONS } from '../elements/icons';
import { createStyles } from '../theme/create-styles';
import { RADIUS, SPACING } from '../theme/theme';
import { useReadableWidth } from '../theme/use-readable-width';
import { useTranslator } from '../use-translator';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const styles = useStyles();
  return (
    <View style={readableWidth}>
      <View style={styles.field}>
        <Icon source={ICONS.search} size={20} />
        <TextInput
          {...props}
          placeholder={props.placeholder ?? props.label}
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {props.value !== '' && (
          <IconButton
            label={t('Clear search')}
            icon={ICONS.clear}
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  input: { flex: 1 },
}));
