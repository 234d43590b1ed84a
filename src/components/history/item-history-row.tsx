import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeDevice } from '../../core/domain/history/device-names';
import { describeLogAction, findLogDetails } from '../../core/domain/history/log/find-log-details';
import { listLogEntries, type LogScope } from '../../core/domain/history/log/list-log-entries';
import type { LogEntry } from '../../core/domain/history/log/log-entry';
import { formatDateAndTime } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Database } from '../../core/storage/database/database';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { ChangeText } from './change-text';

const MAX_ENTRY_COUNT = 50;

/** Names the devices that added and last changed the item of `scope`, and opens a sheet with its changes. */
export function ItemHistoryRow({ scope }: { scope: LogScope }): ReactElement | null {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const entries = useBudgetScan(listLogEntries, scope, MAX_ENTRY_COUNT).data ?? [];
  const addition = scope.type === 'transaction' ? entries.findLast(({ action }) => action === 'added') : undefined;
  const lastEdit = entries.find((entry) => entry !== addition);
  const subtitle = useBudgetQuery(describeAuthors, t, addition?.nodeId ?? null, lastEdit?.nodeId ?? null);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <Section>
        <ListRow title={t('History')} subtitle={subtitle} icon={ICONS.restore} onPress={() => setIsOpen(true)} />
      </Section>
      {isOpen && (
        <Sheet title={t('History')} closeLabel={t('Done')} onClose={() => setIsOpen(false)}>
          <ScrollScreen>
            <Section footer={t('History knows the device that made a change, never the person.')}>
              {entries.map((entry) => (
                <EntryText key={entry.timestamp} entry={entry} />
              ))}
            </Section>
          </ScrollScreen>
        </Sheet>
      )}
    </>
  );
}

function describeAuthors(
  database: Database,
  t: Translator,
  addingNodeId: string | null,
  editingNodeId: string | null,
): string {
  return [
    addingNodeId && t('Added on {{device}}', { device: describeDevice(database, t, addingNodeId) }),
    editingNodeId && t('Last changed on {{device}}', { device: describeDevice(database, t, editingNodeId) }),
  ]
    .filter((text) => text !== null)
    .join(' · ');
}

function EntryText({ entry }: { entry: LogEntry }): ReactElement | null {
  const t = useTranslator();
  const time = formatDateAndTime(t, entry.timeMs, useToday(), useDisplayPreferences().dateFormat);
  const device = useBudgetQuery(describeDevice, t, entry.nodeId);
  const details = useBudgetQuery(findLogDetails, entry.timestamp);
  return (
    details && (
      <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
        <ChangeText actionText={describeLogAction(t, entry)} details={details} caption={`${device} · ${time}`} />
      </View>
    )
  );
}
