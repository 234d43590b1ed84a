import type { ReactElement } from 'react';
import { createStyles } from '../theme/create-styles';
import { Text } from './text';
import { SPACING } from '../theme/theme';

/** A heading between the rows of a virtualized list. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="secondary" color="textSecondary" style={useStyles().heading}>
      {title}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    fontWeight: '600',
    backgroundColor: colors.background,
  },
}));
