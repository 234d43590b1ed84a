import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { toCalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate } from '../../core/foundation/dates/format-date';
import { deletePayeeLocations, listPayeeLocations, type PayeeLocation } from '../../core/domain/payees/payee-locations';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { EmptyState } from '../../ui/feedback/empty-state';
import { HeaderButton } from '../../ui/controls/header-button';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';

/** Shows coordinates instead of a map or an address, which a third party would have to provide. */
export function PayeeLocationsScreen(): ReactElement {
  const runCommand = useBudgetCommand();
  const { controls } = useServices();
  const { dateFormat } = useDisplayPreferences();
  const locations = useBudgetQuery(listPayeeLocations);

  async function deleteLocations(description: string, deletedLocations: PayeeLocation[]): Promise<void> {
    const locationIds = deletedLocations.map(({ id }) => id);
    const isConfirmed = await controls.confirmAction({
      title: locationIds.length === 1 ? 'Remove this location?' : 'Remove all locations?',
      message: 'The coordinates are erased from the budget and from new backups. This can’t be undone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      runCommand(description, (change) => deletePayeeLocations(change, locationIds));
    }
  }

  const clearButton = locations.length > 0 && (
    <HeaderButton label="Clear All" onPress={() => void deleteLocations('Cleared payee locations', locations)} />
  );
  return (
    <>
      <Stack.Screen options={{ headerRight: () => clearButton }} />
      <VirtualList
        data={locations}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState
            title="No payee locations"
            message="With Suggest Nearby Payees on, a purchase that you add remembers where you were."
          />
        }
        renderItem={({ item: location }) => (
          <ListRow
            title={location.payeeName}
            subtitle={describeLocation(location, dateFormat)}
            icon={{ ios: 'mappin.and.ellipse', material: 'location_on' }}
            accessory={
              <IconButton
                label={`Remove location of ${location.payeeName}`}
                icon={ICONS.delete}
                color="textSecondary"
                onPress={() => void deleteLocations(`Removed a location of ${location.payeeName}`, [location])}
              />
            }
          />
        )}
      />
    </>
  );
}

function describeLocation({ latitude, longitude, createdAtMs }: PayeeLocation, dateFormat: string): string {
  const latitudeText = `${Math.abs(latitude).toFixed(4)}° ${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(4)}° ${longitude < 0 ? 'W' : 'E'}`;
  const dateText = createdAtMs === null ? '' : `\nSaved ${formatDate(toCalendarDate(createdAtMs), dateFormat)}`;
  return `${latitudeText}, ${longitudeText}${dateText}`;
}
