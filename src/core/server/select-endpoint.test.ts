import { createHttpResponse } from '../../../test/support/create-http-response';
import { listCandidateEndpoints, selectEndpoint } from './select-endpoint';

const HOME = { serverUrl: 'https://nas.local' };
const AWAY = { serverUrl: 'https://budget.example.com' };
const PLAIN = { serverUrl: 'http://nas.local' };
const OTHER_PLAIN = { serverUrl: 'http://nas.ts.net' };

const ACTUAL_RESPONSE = createHttpResponse(200, { data: { bootstrapped: true } });

/** `replies` maps a server URL to its `response` and `delayMs`. Any other URL never answers. */
function createHttpClient(replies) {
  return {
    sendRequest: jest.fn(
      ({ url, signal }) =>
        new Promise((resolve, reject) => {
          const reply = replies[new URL(url).origin];
          signal.addEventListener('abort', reject);
          if (reply !== undefined) {
            setTimeout(() => resolve(reply.response ?? ACTUAL_RESPONSE), reply.delayMs ?? 0);
          }
        }),
    ),
  };
}

async function runSelection(httpClient, candidates, signal) {
  const result = selectEndpoint(httpClient, candidates, signal).catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}

describe('listCandidateEndpoints', () => {
  it.each([
    ['keeps the stored order', [HOME, AWAY], null, [HOME, AWAY]],
    ['puts the active endpoint first', [HOME, AWAY], AWAY, [AWAY, HOME]],
    ['ignores an active endpoint that was removed', [HOME], AWAY, [HOME]],
    ['omits an HTTP endpoint after an HTTPS one', [AWAY, PLAIN], null, [AWAY]],
    ['omits an HTTP endpoint before an HTTPS one', [PLAIN, AWAY], null, [AWAY]],
    ['returns an active HTTP endpoint without a fallback', [AWAY, PLAIN], PLAIN, [PLAIN]],
    ['returns only the first of two HTTP endpoints', [PLAIN, OTHER_PLAIN], null, [PLAIN]],
  ])('%s', (_title, endpoints, activeEndpoint, expectedCandidates) => {
    expect(listCandidateEndpoints(endpoints, activeEndpoint?.serverUrl ?? null)).toEqual(expectedCandidates);
  });
});

describe('selectEndpoint', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends no probe to a single HTTPS endpoint', async () => {
    const httpClient = createHttpClient({});

    await runSelection(httpClient, [HOME]);

    expect(httpClient.sendRequest).not.toHaveBeenCalled();
  });

  it('does not probe the second endpoint when the first answers in time', async () => {
    const httpClient = createHttpClient({ [HOME.serverUrl]: { delayMs: 900 } });

    await runSelection(httpClient, [HOME, AWAY]);

    expect(httpClient.sendRequest).toHaveBeenCalledTimes(1);
  });

  it('selects a slow first endpoint when the second never answers', async () => {
    const httpClient = createHttpClient({ [HOME.serverUrl]: { delayMs: 8000 } });

    expect(await runSelection(httpClient, [HOME, AWAY])).toBe(HOME);
  });

  it('skips an endpoint whose proxy returns 502', async () => {
    const httpClient = createHttpClient({
      [HOME.serverUrl]: { response: createHttpResponse(502) },
      [AWAY.serverUrl]: {},
    });

    expect(await runSelection(httpClient, [HOME, AWAY])).toBe(AWAY);
  });

  it('rejects a single HTTP endpoint at which another service answers', async () => {
    const httpClient = createHttpClient({ [PLAIN.serverUrl]: { response: createHttpResponse(200, { toner: 'low' }) } });

    expect(await runSelection(httpClient, [PLAIN])).toMatchObject({ code: 'unexpectedResponse' });
  });

  it('reports the failure of the endpoint that responded', async () => {
    const httpClient = createHttpClient({ [AWAY.serverUrl]: { response: createHttpResponse(502) } });

    expect(await runSelection(httpClient, [HOME, AWAY])).toMatchObject({ code: 'serverError' });
  });

  it('stops when its signal aborts', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);

    const result = await runSelection(createHttpClient({}), [HOME, AWAY], controller.signal);

    expect(result).toMatchObject({ code: 'cancelled' });
  });
});
