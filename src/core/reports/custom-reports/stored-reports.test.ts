import { createTestBudget, getStoredRow, runCommand, TEST_TODAY } from '../../../../test/support/test-budget';
import { writeRow } from '../../../../test/support/transaction-builders';
import { deleteReportWithCards } from '../dashboards/card-commands';
import { createDefaultReport } from './custom-report';
import { changeReport, diffReports } from './report-options';
import { createCustomReport, readCustomReport, updateCustomReport } from './stored-reports';

const REPORT = { ...createDefaultReport(TEST_TODAY), name: 'Trips', grouping: 'Tag', tagIds: ['tag-id'] };

let budget;
let reportId;

beforeEach(() => {
  budget = createTestBudget();
  reportId = runCommand(budget, (change) => createCustomReport(change, REPORT));
});

const updateReport = (patch) => runCommand(budget, (change) => updateCustomReport(change, reportId, patch));

describe('a stored custom report', () => {
  it('is read as it was created', () => {
    expect(readCustomReport(budget.database, reportId).value).toEqual(REPORT);
  });

  it('cannot have the name of another report', () => {
    expect(() => runCommand(budget, (change) => createCustomReport(change, REPORT))).toThrow(/duplicateName/);
  });

  it('keeps a setting that an update does not name', () => {
    writeRow(budget, 'custom_reports', reportId, { interval: 'Yearly' });

    updateReport({ showsOffBudget: true });

    expect(readCustomReport(budget.database, reportId).value).toEqual({
      ...REPORT,
      interval: 'Yearly',
      showsOffBudget: true,
    });
  });

  it('keeps the unknown keys of its metadata', () => {
    writeRow(budget, 'custom_reports', reportId, { metadata: '{"future":1}' });

    updateReport({ tagIds: [] });

    expect(getStoredRow(budget, 'custom_reports', reportId).metadata).toBe('{"future":1,"tagScope":{"mode":"all"}}');
  });

  it('cannot be updated after it is deleted', () => {
    runCommand(budget, (change) => deleteReportWithCards(change, reportId));

    expect(() => updateReport({ name: 'Travel' })).toThrow(/is deleted/);
  });

  it.each([
    { group_by: 'Weekday' },
    { conditions: '[{' },
    { metadata: '{"tagScope":{"mode":"none"}}' },
    { start_date: '0001-01-01' },
  ])('is unsupported with %j', (columns) => {
    writeRow(budget, 'custom_reports', reportId, columns);

    expect(readCustomReport(budget.database, reportId).rejection).toBe('unsupportedOption');
  });
});

describe('changeReport', () => {
  it.each([
    [{}, { mode: 'time' }, { graphType: 'StackedBarGraph' }],
    [{}, { graphType: 'AreaGraph' }, { grouping: 'Interval' }],
    [{}, { interval: 'Daily' }, { dateRange: 'This month' }],
    [{ balanceType: 'Budgeted' }, { grouping: 'Tag' }, { balanceType: 'Payment' }],
    [{ dateRange: 'This week' }, { name: 'Weeks' }, {}],
  ])('with %j and the patch %j also sets %j', (settings, patch, expectedResets) => {
    const report = { ...createDefaultReport(TEST_TODAY), ...settings };

    expect(diffReports(report, changeReport(report, patch))).toEqual({ ...patch, ...expectedResets });
  });
});
