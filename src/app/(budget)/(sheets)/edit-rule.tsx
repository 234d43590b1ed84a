import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RuleEditorScreen } from '../../../features/rules/rule-editor-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditRuleRoute(): ReactElement {
  const t = useTranslator();
  const { ruleId, transactionId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ title: ruleId === undefined ? t('New Rule') : t('Edit Rule') }} />
      {/* A link can change the parameters of this route while it is open. */}
      <RuleEditorScreen key={String(ruleId ?? transactionId)} ruleId={ruleId} transactionId={transactionId} />
    </>
  );
}
