import { useRouter, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CHART_CARD_STYLE } from '../../components/charts/chart-card';
import { HiddenChart } from '../../components/charts/hidden-chart';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ErrorText } from '../../ui/elements/error-text';
import { Section } from '../../ui/lists/section';
import { Touchable } from '../../ui/controls/touchable';
import { useTranslator } from '../../ui/use-translator';
import { ReportHeadline, type HeadlineValues } from './report-headline';

/** Reserves the usual height, so that the cards do not jump when their reports arrive. */
const CARD_STYLE = { ...CHART_CARD_STYLE, minHeight: 188 };

interface ReportCardProps {
  title: string;
  pathname: Href;
  values: HeadlineValues | undefined;
  error: Error | null;
  /** The chart. */
  children: ReactNode;
}

export function ReportCard({ title, pathname, values, error, children }: ReportCardProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { isHidden } = useMoneyFormatter();
  return (
    <Section>
      <Touchable onPress={() => router.navigate(pathname)} style={CARD_STYLE}>
        <ReportHeadline title={title} values={values} hasChevron />
        {error && <ErrorText message={describeError(t, error)} />}
        {isHidden ? <HiddenChart /> : children}
      </Touchable>
    </Section>
  );
}
