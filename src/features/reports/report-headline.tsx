import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { CardHeadline, type HeadlineValues } from './cards/card-headline';

interface ReportHeadlineProps extends HeadlineValues {
  title: string;
  hasChevron?: boolean;
}

export function ReportHeadline({ title, hasChevron, ...values }: ReportHeadlineProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.titleLine}>
        <Text variant="secondary" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {hasChevron && <Icon source={ICONS.chevronForward} size={16} />}
      </View>
      <CardHeadline {...values} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, fontWeight: '600' },
}));
