import { t } from '../../../../test/support/test-translator';
import { planReminders } from './plan-reminders';

const ITEM = { id: 'rent', title: 'Rent', dueDate: '2027-01-20', daysBefore: 3, amount: -185000, path: '/schedules' };
const MONEY_FORMAT = { numberFormat: 'comma-dot', currencySymbol: '$', symbolPosition: 'before' };

const toLocalTime = (text) => new Date(text).getTime();

function planItems(items, { today = '2027-01-15', isHidden = false, dateFormat = 'MM/dd/yyyy' } = {}) {
  return planReminders(
    t,
    items.map((item) => ({ ...ITEM, ...item })),
    { today, dateFormat, moneyFormat: { ...MONEY_FORMAT, isHidden } },
  );
}

describe('planReminders', () => {
  it('plans one reminder ahead and one on the due date', () => {
    expect(planItems([{}])).toMatchObject([
      { deliveryTime: toLocalTime('2027-01-17T09:00'), body: '$1,850.00 is due on Wednesday, January 20.' },
      { deliveryTime: toLocalTime('2027-01-20T09:00'), body: '$1,850.00 is due today.' },
    ]);
  });

  it('plans one reminder for 0 days before', () => {
    expect(planItems([{ daysBefore: 0 }])).toHaveLength(1);
  });

  it('leaves out a day that has passed', () => {
    expect(planItems([{}], { today: '2027-01-18' })).toMatchObject([{ id: 'reminder:rent:0' }]);
  });

  // Auckland and Santiago change their clocks on these dates.
  it.each(['2027-04-04', '2027-09-05', '2027-09-26'])('delivers at 9:00 local time on %s', (dueDate) => {
    expect(planItems([{ dueDate }])[1].deliveryTime).toBe(toLocalTime(`${dueDate}T09:00`));
  });

  it('puts the day first when the date format does', () => {
    expect(planItems([{}], { dateFormat: 'dd/MM/yyyy' })[0].body).toBe('$1,850.00 is due on Wednesday, 20 January.');
  });

  it('marks an estimate', () => {
    expect(planItems([{ daysBefore: 1, isEstimate: true }])[0].body).toBe('About $1,850.00 is due tomorrow.');
  });

  it('omits the amount under Hide Balances', () => {
    expect(planItems([{ daysBefore: 1 }], { isHidden: true })[0].body).toBe('Due tomorrow.');
  });

  it('keeps the earliest 50', () => {
    const laterItems = Array.from({ length: 30 }, (_, index) => ({ id: String(index), dueDate: '2027-03-01' }));

    const reminders = planItems([...laterItems, {}]);

    expect(reminders).toHaveLength(50);
    expect(reminders[0].id).toBe('reminder:rent:3');
  });
});
