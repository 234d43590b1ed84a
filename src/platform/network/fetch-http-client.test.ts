import { fetchHttpClient } from './fetch-http-client';

function sendRequest(response, overrides = {}) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const { signal } = new AbortController();
  return fetchHttpClient.sendRequest({
    url: 'https://nas.local/info',
    method: 'GET',
    headers: {},
    signal,
    ...overrides,
  });
}

describe('fetchHttpClient', () => {
  it('returns a body that has its Content-Length', async () => {
    const { body } = await sendRequest(new Response(Uint8Array.of(1, 2), { headers: { 'Content-Length': '2' } }));

    expect(body).toEqual(Uint8Array.of(1, 2));
  });

  it('rejects a body that is shorter than its Content-Length', async () => {
    const response = new Response(Uint8Array.of(1, 2), { headers: { 'Content-Length': '5' } });

    await expect(sendRequest(response)).rejects.toThrow('The response ended after 2 of 5 bytes');
  });

  it('ignores the Content-Length of a compressed response', async () => {
    const headers = { 'Content-Length': '22', 'Content-Encoding': 'gzip' };

    const { body } = await sendRequest(new Response(Uint8Array.of(1, 2), { headers }));

    expect(body).toEqual(Uint8Array.of(1, 2));
  });

  it('rejects after an abort although the stream never ends', async () => {
    const controller = new AbortController();
    const stream = new ReadableStream({ start: (streamController) => streamController.enqueue(Uint8Array.of(1)) });

    const result = sendRequest(new Response(stream), {
      signal: controller.signal,
      onDownloadProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });
});
