import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncBanner } from '../../components/status/sync-banner';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { useDetailLink } from '../../ui/navigation/use-detail-link';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { DashboardList } from './dashboard/dashboard-list';

/** The built-in reports, above the budget's own dashboard. */
export function ReportsScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <>
      <SyncBanner />
      <DashboardList
        header={
          <View style={styles.links}>
            <ReportLink
              title={t('Spending')}
              icon={{ ios: 'chart.pie', material: 'donut_large' }}
              path="/reports/spending"
            />
            <ReportLink title={t('Income')} icon={ICONS.chart} path="/reports/income" />
            <ReportLink title={t('Net Worth')} icon={ICONS.bank} path="/reports/net-worth" />
            <ReportLink
              title={t('Calculators')}
              icon={{ ios: 'percent', material: 'calculate' }}
              path="/reports/calculators"
            />
          </View>
        }
      />
    </>
  );
}

interface ReportLinkProps {
  title: string;
  icon: IconSource;
  path: Extract<Href, string>;
}

function ReportLink({ title, icon, path }: ReportLinkProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isSelected, onPress } = useDetailLink(path);
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.link, { width: isLargeText ? '50%' : '25%' }, isSelected && styles.selectedLink]}
    >
      <Icon source={icon} color="accent" />
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  link: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
  selectedLink: { backgroundColor: colors.accentFill },
}));
