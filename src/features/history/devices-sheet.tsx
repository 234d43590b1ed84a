import { useState, type ReactElement } from 'react';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import {
  describeDevice,
  DEVICE_NAME,
  findDeviceName,
  getLocalNodeId,
  setDeviceName,
} from '../../core/domain/history/device-names';
import { listLogEntries } from '../../core/domain/history/log/list-log-entries';
import type { LogEntry } from '../../core/domain/history/log/log-entry';
import { formatDateAndTime } from '../../core/foundation/dates/format-date';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import { validateName } from '../../core/foundation/errors/validate-name';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Finding every device would read the whole log. */
const RECENT_ENTRY_COUNT = 200;

interface DevicesSheetProps {
  /** The entries on screen, whose devices are listed besides the recent ones. */
  shownEntries: LogEntry[];
  onClose: () => void;
}

export function DevicesSheet({ shownEntries, onClose }: DevicesSheetProps): ReactElement {
  const t = useTranslator();
  const localNodeId = useBudgetQuery(getLocalNodeId);
  const localName = useBudgetQuery(findDeviceName, localNodeId);
  const [renamedNodeId, setRenamedNodeId] = useState<string | null>(null);
  const recentEntries =
    useBudgetScan(listLogEntries, { type: 'otherDevices', startTimeMs: 0 }, RECENT_ENTRY_COUNT).data ?? [];
  const entriesByNodeId = Map.groupBy([...recentEntries, ...shownEntries], ({ nodeId }) => nodeId);
  const latestEntries = [...entriesByNodeId].flatMap(([nodeId, [entry]]) =>
    nodeId === localNodeId ? [] : (entry ?? []),
  );
  return (
    <Sheet title={t('Devices')} closeLabel={t('Done')} onClose={onClose}>
      <ScrollScreen>
        <Section footer={t('History knows the device that made a change, never the person.')}>
          <ListRow
            title={t('This Phone')}
            value={localName ?? t('Add a name')}
            onPress={() => setRenamedNodeId(localNodeId)}
          />
        </Section>
        {latestEntries.length > 0 && (
          <Section
            title={t('Other Devices')}
            footer={t(
              'Everyone who uses this budget sees these names. A browser or computer appears as a new device each time it downloads the budget.',
            )}
          >
            {latestEntries.map((entry) => (
              <DeviceRow key={entry.nodeId} latestEntry={entry} onPress={() => setRenamedNodeId(entry.nodeId)} />
            ))}
          </Section>
        )}
      </ScrollScreen>
      {renamedNodeId !== null && (
        <DeviceNameSheet
          nodeId={renamedNodeId}
          isLocal={renamedNodeId === localNodeId}
          onClose={() => setRenamedNodeId(null)}
        />
      )}
    </Sheet>
  );
}

function DeviceRow({ latestEntry, onPress }: { latestEntry: LogEntry; onPress: () => void }): ReactElement {
  const t = useTranslator();
  const title = useBudgetQuery(describeDevice, t, latestEntry.nodeId);
  const time = formatDateAndTime(t, latestEntry.timeMs, useToday(), useDisplayPreferences().dateFormat);
  return <ListRow title={title} subtitle={t('Last change: {{time}}', { time })} onPress={onPress} />;
}

interface DeviceNameSheetProps {
  nodeId: string;
  isLocal: boolean;
  onClose: () => void;
}

function DeviceNameSheet({ nodeId, isLocal, onClose }: DeviceNameSheetProps): ReactElement {
  const t = useTranslator();
  const storedName = useBudgetQuery(findDeviceName, nodeId);
  const [, setLocalName] = useSetting(DEVICE_NAME);
  const { runCommand } = useBudgetCommands();

  function describeNameRejection(name: string): string | null {
    const validation = validateName(name, []);
    return validation.isOk ? null : describeErrorCode(t, validation.rejection);
  }

  function saveName(name: string): boolean {
    const isSaved = runCommand({ type: 'nameDevice', name }, (change) => setDeviceName(change, nodeId, name)) !== null;
    if (isSaved && isLocal) {
      setLocalName(name);
    }
    return isSaved;
  }

  return (
    <TextPromptSheet
      title={t('Device Name')}
      label={t('Name')}
      initialText={storedName ?? ''}
      validateText={describeNameRejection}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
