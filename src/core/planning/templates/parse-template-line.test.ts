import { parseTemplateLine } from './parse-template-line';

describe('parseTemplateLine', () => {
  it.each([
    ['#template 50', { type: 'simple', monthly: 50, priority: 0 }],
    ['Rent: #template-12 € 7.5\r', { type: 'simple', monthly: 7.5, priority: 12 }],
    ['#template UP TO 30 per day HOLD', { monthly: null, limit: { amount: 30, period: 'daily', hold: true } }],
    ['#template 10 repeat every 3 Weeks starting 2027-01-04', { period: { period: 'week', amount: 3 } }],
    ['#template 90 by 2027-12 spend from 2027-10 repeat every 2 years', { type: 'spend', annual: true, repeat: 2 }],
    ['#template 5% of previous Side Job', { percent: 5, previous: true, category: 'Side Job' }],
    ['#template schedule full Gas [A] [decrease 5%]', { name: 'Gas [A]', full: true, adjustment: -5 }],
    ['#template-4 remainder 3', { type: 'remainder', weight: 3, priority: null }],
    ['#goal 1200', { type: 'goal', amount: 1200 }],
  ])('parses %j', (line, expectedFields) => {
    expect(parseTemplateLine(line)).toMatchObject(expectedFields);
  });

  it.each(['Groceries', '#Template 50', '#food #template 50', '#cleanup sink', ''])('ignores %j', (line) => {
    expect(parseTemplateLine(line)).toBeNull();
  });

  it.each([
    '#template',
    '#template-15',
    '#template 1,000',
    '#template 5.123',
    '#template -100 by 2027-06',
    '#template 100 by 2027-13',
    '#template 10 repeat every month starting 2027-01-01',
    '#template 10 repeat every week starting 2027-02-30',
    '#template 10% of previous',
    '#template schedule',
    '#template average 3 months [decrease 100%]',
    '#template average 3 weeks on payday',
    '#template average 99999999 months',
    '#template 99999999999999999999',
  ])('reports %j as unreadable', (line) => {
    expect(parseTemplateLine(line)).toEqual({ type: 'error', line });
  });

  it('reports a directive of more than 500 characters as unreadable', () => {
    expect(parseTemplateLine(`#template${' '.repeat(500)}50`)).toMatchObject({ type: 'error' });
  });
});
