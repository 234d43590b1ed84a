import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleListScreen } from '../../features/rules/rule-list-screen';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';

export default function RulesRoute(): ReactElement {
  const router = useRouter();
  return (
    <>
      <Stack.Screen
        options={{
          title: 'Rules',
          headerRight: () => (
            <IconButton label="Add Rule" icon={ICONS.add} onPress={() => router.navigate('/edit-rule')} />
          ),
        }}
      />
      <RuleListScreen />
    </>
  );
}
