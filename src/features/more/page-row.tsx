import type { ReactElement } from 'react';
import { ListRow } from '../../ui/lists/list-row';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { useWindowClass } from '../../ui/theme/use-window-class';
import { MORE_PAGES, type MorePage } from './more-pages';

/** A phone opens the page above the tabs. A tablet opens it inside the tab, where a rotation can add the sidebar. */
export function PageRow({ page, value }: { page: MorePage; value?: string }): ReactElement {
  const { title, icon } = MORE_PAGES[page];
  const link = useDetailLink(useWindowClass() === 'compact' ? `/${page}` : `/more/${page}`);
  return <ListRow title={title} icon={icon} value={value} aria-label={title} aria-valuetext={value} {...link} />;
}
