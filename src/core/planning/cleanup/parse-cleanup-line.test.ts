import { parseCleanupLine } from './parse-cleanup-line';

describe('parseCleanupLine', () => {
  it.each([
    ['#cleanup source', { role: 'source', group: null }],
    ['  #cleanup  sink ', { role: 'sink', group: null, weight: 1 }],
    ['#cleanup sink 3', { role: 'sink', group: null, weight: 3 }],
    ['#cleanup sink 0', { role: 'sink', group: null, weight: 1 }],
    ['#cleanup Home Bills source', { role: 'source', group: 'Home Bills' }],
    ['#cleanup Home sink 2', { role: 'sink', group: 'Home', weight: 2 }],
    ['#cleanup Home', { role: 'overspend', group: 'Home' }],
    ['#cleanup Source', { role: 'overspend', group: 'Source' }],
  ])('parses %j', (line, expectedRule) => {
    expect(parseCleanupLine(line)).toEqual(expectedRule);
  });

  it.each([
    '#cleanup',
    '#Cleanup source',
    '#cleanup sources',
    '#cleanup sink 1.5',
    '#cleanup sinking funds source',
    '#cleanup Home source 2',
    '#cleanup sink 99999999999999999999',
  ])('returns null for %j', (line) => {
    expect(parseCleanupLine(line)).toBeNull();
  });
});
