import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { deletePayeeLocations, listPayeeLocations, type PayeeLocation } from '../../core/domain/payees/payee-locations';
import { toCalendarDate } from '../../core/foundation/dates/calendar-date';
import { formatDate, type DateFormat } from '../../core/foundation/dates/format-date';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { HeaderButton } from '../../ui/controls/header-button';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Separator } from '../../ui/elements/separator';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { VirtualList } from '../../ui/lists/virtual-list';
import { useTranslator } from '../../ui/use-translator';

/** Shows coordinates instead of a map or an address, which a third party would have to provide. */
export function PayeeLocationsScreen(): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const confirmAction = useConfirmAction();
  const { dateFormat } = useDisplayPreferences();
  const locations = useBudgetQuery(listPayeeLocations);

  async function deleteLocations(description: ChangeDescription, deletedLocations: PayeeLocation[]): Promise<void> {
    const locationIds = deletedLocations.map(({ id }) => id);
    const isConfirmed = await confirmAction({
      title: locationIds.length === 1 ? t('Remove this location?') : t('Remove all locations?'),
      message: t('The coordinates are erased from the budget and from new backups. This can’t be undone.'),
      confirmLabel: t('Remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runCommand(description, (change) => deletePayeeLocations(change, locationIds));
    }
  }

  const clearButton = locations.length > 0 && (
    <HeaderButton
      label={t('Clear All')}
      onPress={() => void deleteLocations({ type: 'deleteAllPayeeLocations' }, locations)}
    />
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
            title={t('No payee locations')}
            message={t('With Suggest Nearby Payees on, a purchase that you add remembers where you were.')}
          />
        }
        renderItem={({ item: location }) => (
          <ListRow
            title={location.payeeName}
            subtitle={describeLocation(t, location, dateFormat)}
            icon={{ ios: 'mappin.and.ellipse', material: 'location_on' }}
            accessory={
              <IconButton
                label={t('Remove location of {{name}}', { name: location.payeeName })}
                icon={ICONS.delete}
                color="textSecondary"
                onPress={() =>
                  void deleteLocations({ type: 'deletePayeeLocation', name: location.payeeName }, [location])
                }
              />
            }
          />
        )}
      />
    </>
  );
}

function describeLocation(
  t: Translator,
  { latitude, longitude, createdAtMs }: PayeeLocation,
  dateFormat: DateFormat,
): string {
  const latitudeDegrees = Math.abs(latitude).toFixed(4);
  const longitudeDegrees = Math.abs(longitude).toFixed(4);
  const coordinatesText = [
    latitude < 0
      ? t('{{degrees}}° S', { degrees: latitudeDegrees })
      : t('{{degrees}}° N', { degrees: latitudeDegrees }),
    longitude < 0
      ? t('{{degrees}}° W', { degrees: longitudeDegrees })
      : t('{{degrees}}° E', { degrees: longitudeDegrees }),
  ].join(', ');
  if (createdAtMs === null) {
    return coordinatesText;
  }
  const dateText = t('Saved {{date}}', { date: formatDate(t, toCalendarDate(createdAtMs), dateFormat) });
  return `${coordinatesText}\n${dateText}`;
}
