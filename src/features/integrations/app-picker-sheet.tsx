import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { foldText } from '../../core/foundation/text/fold-text';
import type { InstalledApp } from '../../core/integrations/shortcuts/notification-capture';
import { useForm } from '../../hooks/input/use-form';
import { SearchField } from '../../ui/controls/search-field';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { Sheet } from '../../ui/layout/sheet';
import { SwitchRow } from '../../ui/lists/switch-row';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';

interface AppPickerSheetProps {
  listApps: () => Promise<InstalledApp[]>;
  initialPackageNames: string[];
  onSave: (packageNames: string[]) => void;
  onClose: () => void;
}

export function AppPickerSheet({ listApps, initialPackageNames, onSave, onClose }: AppPickerSheetProps): ReactElement {
  const t = useTranslator();
  const [searchText, setSearchText] = useState('');
  const [packageNames, setPackageNames] = useState(initialPackageNames);
  const { cancelForm } = useForm(packageNames !== initialPackageNames, onClose);
  const {
    data: apps = [],
    status,
    refetch,
  } = useQuery({ queryKey: ['installedApps'], queryFn: async () => sortApps(await listApps(), initialPackageNames) });
  const searchTerm = foldText(searchText.trim());
  const matchingApps = apps.filter(({ name }) => foldText(name).includes(searchTerm));

  function setIsAllowed(packageName: string, isAllowed: boolean): void {
    setPackageNames(isAllowed ? [...packageNames, packageName] : packageNames.filter((name) => name !== packageName));
  }

  function saveSelection(): void {
    // An uninstalled app has no row, so the user could not remove it.
    onSave(packageNames.filter((name) => apps.some((app) => app.packageName === name)));
    onClose();
  }

  return (
    <Sheet title={t('Apps to Read')} onClose={cancelForm}>
      <SearchField label={t('Search apps')} value={searchText} onChangeText={setSearchText} />
      <View style={{ flex: 1 }}>
        {status === 'pending' && <ActivityIndicator accessible accessibilityLabel={t('Loading apps')} />}
        {status === 'error' && (
          <EmptyState title={t('Couldn’t list your apps')} action={{ label: t('Try Again'), onPress: refetch }} />
        )}
        {status === 'success' && (
          <VirtualList
            data={matchingApps}
            extraData={packageNames}
            keyExtractor={({ packageName }) => packageName}
            maintainVisibleContentPosition={{ disabled: true }}
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={<EmptyState title={t('No apps match “{{searchText}}”', { searchText })} />}
            renderItem={({ item: { name, packageName } }) => (
              <SwitchRow
                title={name}
                subtitle={packageName}
                value={packageNames.includes(packageName)}
                onValueChange={(isAllowed) => setIsAllowed(packageName, isAllowed)}
              />
            )}
          />
        )}
      </View>
      <SavePanel isDisabled={status !== 'success'} onSave={saveSelection} />
    </Sheet>
  );
}

/** Returns `apps` by name, with the allowed apps first. */
function sortApps(apps: InstalledApp[], allowedPackageNames: string[]): InstalledApp[] {
  const getRank = ({ packageName }: InstalledApp): number => (allowedPackageNames.includes(packageName) ? 0 : 1);
  const collator = new Intl.Collator();
  return [...apps].sort(
    (first, second) => getRank(first) - getRank(second) || collator.compare(first.name, second.name),
  );
}
