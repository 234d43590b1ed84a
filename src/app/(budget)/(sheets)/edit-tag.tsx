import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isTagName } from '../../../core/foundation/text/parse-tags';
import { TagEditorScreen } from '../../../features/tags/tag-editor-screen';
import { useTranslator } from '../../../ui/use-translator';

export default function EditTagRoute(): ReactElement {
  const t = useTranslator();
  const { tag } = useLocalSearchParams();
  const tagName = typeof tag === 'string' && isTagName(tag) ? tag : null;
  return (
    <>
      <Stack.Screen options={{ title: tagName === null ? t('New Tag') : t('Edit Tag') }} />
      <TagEditorScreen key={tagName} tagName={tagName} />
    </>
  );
}
