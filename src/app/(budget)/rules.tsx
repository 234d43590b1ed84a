import { Stack, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleListScreen } from '../../features/rules/rule-list-screen';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { useTranslator } from '../../ui/use-translator';

export default function RulesRoute(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <>
      <Stack.Screen
        options={{
          title: t('Rules'),
          headerRight: () => (
            <IconButton label={t('Add Rule')} icon={ICONS.add} onPress={() => router.navigate('/edit-rule')} />
          ),
        }}
      />
      <RuleListScreen />
    </>
  );
}
