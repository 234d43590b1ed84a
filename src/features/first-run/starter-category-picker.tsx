import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listStarterGroups } from '../../core/setup/starter-categories';
import { Chip } from '../../ui/controls/chip';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface StarterCategoryPickerProps {
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
}

export function StarterCategoryPicker({ selectedNames, onChange }: StarterCategoryPickerProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();

  function toggleCategory(name: string): void {
    onChange(selectedNames.includes(name) ? selectedNames.filter((other) => other !== name) : [...selectedNames, name]);
  }

  return (
    <Section title={t('Categories')} footer={t('You can add, rename and reorder them later.')}>
      {listStarterGroups(t).map((group) => (
        <View key={group.name} style={styles.group}>
          <Text variant="caption" color="textSecondary">
            {group.name}
          </Text>
          <View style={styles.chips}>
            {group.categories.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                icon={selectedNames.includes(name) ? ICONS.check : ICONS.add}
                isSelected={selectedNames.includes(name)}
                onPress={() => toggleCategory(name)}
              />
            ))}
          </View>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  group: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
