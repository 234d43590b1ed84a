import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { MIN_TOUCH_SIZE } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** A native header measures its buttons. The router's own header leaves room beside the title for only one. */
const TITLE_STYLE: Omit<TextStyle, 'color'> = { marginEnd: MIN_TOUCH_SIZE };

interface ListHeaderButtonsProps {
  isSearching: boolean;
  onToggleSearch: () => void;
  /** The second button. */
  children: ReactNode;
}

/** Puts Search and one more button in the header of the screen. */
export function ListHeaderButtons({ isSearching, onToggleSearch, children }: ListHeaderButtonsProps): ReactElement {
  const t = useTranslator();
  const renderButtons = (): ReactElement => (
    <View style={{ flexDirection: 'row' }}>
      <IconButton
        label={isSearching ? t('Close search') : t('Search')}
        icon={isSearching ? ICONS.close : ICONS.search}
        onPress={onToggleSearch}
      />
      {children}
    </View>
  );
  return <Stack.Screen options={{ headerRight: renderButtons, headerTitleStyle: TITLE_STYLE }} />;
}
