import type { ReactElement } from 'react';
import { View } from 'react-native';
import { APPEARANCE, APPEARANCE_TITLES, type Appearance } from '../../core/storage/settings/appearance';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AppearancePreview } from './appearance-preview';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];
const CHECKED_ICON: IconSource = { ios: 'checkmark.circle.fill', material: 'radio_button_checked' };

export function AppearanceScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [selectedAppearance, setAppearance] = useSetting(APPEARANCE);
  return (
    <ScrollScreen>
      <Section footer={t('System follows this device’s setting.')}>
        <View role="radiogroup" aria-label={t('Appearance')} style={styles.options}>
          {APPEARANCES.map((appearance) => {
            const isSelected = appearance === selectedAppearance;
            return (
              <Touchable
                key={appearance}
                role="radio"
                aria-checked={isSelected}
                onPress={() => setAppearance(appearance)}
                style={styles.option}
              >
                <AppearancePreview appearance={appearance} isSelected={isSelected} />
                <Text>{APPEARANCE_TITLES[appearance](t)}</Text>
                <Icon source={isSelected ? CHECKED_ICON : ICONS.circle} color={isSelected ? 'accent' : undefined} />
              </Touchable>
            );
          })}
        </View>
      </Section>
    </ScrollScreen>
  );
}

const useStyles = createStyles(() => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', paddingVertical: SPACING.md },
  option: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
}));
