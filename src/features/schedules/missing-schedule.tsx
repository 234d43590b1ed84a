import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';

export function MissingSchedule(): ReactElement {
  return <EmptyState title="Not found" message="It was deleted, or belongs to another budget." />;
}
