import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list-row';
import { MORE_PAGES, type MorePage } from './more-pages';

export function PageRow({ page }: { page: MorePage }): ReactElement {
  const router = useRouter();
  return <ListRow {...MORE_PAGES[page]} onPress={() => router.push(`/${page}`)} />;
}
