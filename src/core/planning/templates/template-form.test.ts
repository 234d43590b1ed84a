import { TEST_MONTH } from '../../../../test/support/test-budget';
import { parseTemplateLine } from './parse-template-line';
import { partitionTemplates } from './template-form';

const readForm = (line) => partitionTemplates([parseTemplateLine(line)], TEST_MONTH).form;

describe('partitionTemplates', () => {
  it.each([
    '#template 50 up to 100',
    '#template -50',
    '#template up to 5 per day',
    '#template 50 repeat every 1 months starting 2027-06-01',
    '#template 50 by 2027-06 repeat every 6 months',
  ])('leaves %j out of the form', (line) => {
    expect(readForm(line).kind).toBe('none');
  });

  it('shows the next due month of a yearly target', () => {
    expect(readForm('#template 50 by 2020-06 repeat every year').dueMonth).toBe('2027-06');
  });
});
