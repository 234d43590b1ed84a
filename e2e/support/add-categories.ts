import { toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import { getMonth } from '../../src/core/foundation/dates/month';

export const TODAY = toCalendarDate(new Date());
export const MONTH = getMonth(TODAY);

const GROUPS = {
  Home: 'Water, Heating, Repairs, Furniture, Garden, Cleaning, Property Tax, Home Insurance, New Roof',
  Children: 'Daycare, School Lunches, Activities, Allowance, Toys, Camp, Babysitting, Diapers, College Fund',
  Transport: 'Parking, Tolls, Tires, Car Service, Registration, Bus Pass, Bicycle, Taxi, Next Car',
  Personal:
    'Haircuts, Gym, Books, Hobbies, Pets, Vet, Charity, Dentist, Birthdays and Anniversaries for the Whole Family',
};

/** Extends the 20 expense categories of the sample budget to 56. Only those in `notesByName` then have a note. */
export async function addCategories(engine, notesByName) {
  for (const [groupName, names] of Object.entries(GROUPS)) {
    const groupId = await engine.api.createCategoryGroup({ name: groupName });
    for (const name of names.split(', ')) {
      await engine.api.createCategory({ name, group_id: groupId });
    }
  }
  for (const { id, name } of await engine.api.getCategories()) {
    await engine.callHandler('notes-save', { id, note: notesByName[name] ?? '' });
  }
  await engine.api.sync();
}
