import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EMPTY_SECTION_TEXT } from '../../core/runtime/diagnostics/diagnostic-report';
import type { ReportEntry } from '../../core/runtime/diagnostics/report-entry';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';

interface ReportSectionViewProps {
  title: string;
  /** Undefined while the check runs. */
  entries: ReportEntry[] | undefined;
}

export function ReportSectionView({ title, entries }: ReportSectionViewProps): ReactElement {
  return (
    <Section title={title}>
      {entries === undefined && (
        <ListRow title="Checking…" titleColor="textSecondary" accessory={<ActivityIndicator />} />
      )}
      {entries?.length === 0 && <ListRow title={EMPTY_SECTION_TEXT} titleColor="textSecondary" />}
      {entries?.map(({ label, value, detail, isProblem }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={detail}
          value={value}
          {...(isProblem && { icon: ICONS.error, titleColor: 'negative' })}
        />
      ))}
    </Section>
  );
}
