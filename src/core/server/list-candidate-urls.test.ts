import { listCandidateUrls } from './list-candidate-urls';

describe('listCandidateUrls', () => {
  it.each([
    ['budget.example.com', 'https://budget.example.com'],
    ['Budget.Example.COM', 'https://budget.example.com'],
    ['HTTPS://budget.example.com/', 'https://budget.example.com'],
    ['  budget. example. com\n', 'https://budget.example.com'],
    ['\u200ebudget.example.com', 'https://budget.example.com'],
    ['https:/budget.example.com', 'https://budget.example.com'],
    ['budget.example.com:5006', 'https://budget.example.com:5006'],
    ['budget.example.com:443//', 'https://budget.example.com'],
    ['example.com/Actual/?tab=1#top', 'https://example.com/Actual'],
  ])('reads %j as %s', (address, expectedUrl) => {
    expect(listCandidateUrls(address)[0]).toBe(expectedUrl);
  });

  it('tries HTTPS and then HTTP for a private host without a scheme', () => {
    expect(listCandidateUrls('192.168.1.20:5006')).toEqual(['https://192.168.1.20:5006', 'http://192.168.1.20:5006']);
  });

  it('never tries HTTP when the address says https', () => {
    expect(listCandidateUrls('https://192.168.1.20')).toEqual(['https://192.168.1.20']);
  });

  it('also tries the base URL of a page copied from the web app', () => {
    expect(listCandidateUrls('https://example.com/actual/accounts/1')).toEqual([
      'https://example.com/actual/accounts/1',
      'https://example.com/actual/accounts',
      'https://example.com/actual',
      'https://example.com',
    ]);
  });

  it('returns at most five URLs for a long path', () => {
    expect(listCandidateUrls(`example.com${'/a'.repeat(500)}`)).toHaveLength(5);
  });

  it.each([
    '10.0.0.2',
    '172.31.255.1',
    '192.168.1.20:5006',
    '127.0.0.1',
    '100.64.0.1',
    '100.127.255.254',
    '[::1]',
    '[fd7a:115c:a1e0::1]',
    'localhost',
    'nas',
    'nas.local',
    'nas.local.',
    'nas.lan',
    'nas.internal',
    'nas.home.arpa',
    'nas.tail1234.ts.net',
  ])('allows plain HTTP to %s', (host) => {
    expect(listCandidateUrls(`http://${host}`)).toEqual([`http://${host}`]);
  });

  it.each([
    'budget.example.com',
    '203.0.113.5',
    '172.32.0.1',
    '100.128.0.1',
    '[2001:db8::1]',
    '[::ffff:203.0.113.5]',
    '3405803781',
    '192.168.1.20.example.com',
    'nas.local.example.com',
    'accounts.net',
  ])('rejects plain HTTP to %s', (host) => {
    expect(() => listCandidateUrls(`http://${host}`)).toThrow(expect.objectContaining({ code: 'insecureServerUrl' }));
  });

  it.each(['', '   ', 'https://', 'ftp://example.com', 'example.com:port', 'example.com:70000', 'name@example.com'])(
    'rejects %j as invalid',
    (address) => {
      expect(() => listCandidateUrls(address)).toThrow(expect.objectContaining({ code: 'invalidServerUrl' }));
    },
  );
});
