import { fromBinary, SyncRequestSchema } from '@actual-app/crdt';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { nodeHttpClient } from '../../dev/node/node-http-client';
import { registerCleanup } from './register-cleanup';

export const SYNC_PATH = '/sync/sync';
export const DOWNLOAD_PATH = '/sync/download-user-file';

/** Returns a fault that sends the server's response after `transformResponse` has changed it. */
export function createResponseFault(transformResponse) {
  return async ({ response, forwardRequest }) => {
    const { status, headers, body } = await transformResponse(await forwardRequest());
    response.sendDate = false;
    response.writeHead(status, headers).end(body);
  };
}

const relayResponse = createResponseFault((serverResponse) => serverResponse);
const getFirstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2));

/** A fault handles one request instead of the proxy. */
export const FAULTS = {
  cutBeforeServer: ({ response }) => response.destroy(),
  cutAfterServer: ({ response, forwardRequest }) => forwardRequest().then(() => response.destroy()),
  async cutMidResponse({ response, forwardRequest }) {
    const { status, headers, body } = await forwardRequest();
    response.writeHead(status, headers).write(getFirstHalf(body), () => response.destroy());
  },
  shortenBody: createResponseFault(({ status, body }) => ({ status, headers: {}, body: getFirstHalf(body) })),
  answerWithHtml: ({ response }) => response.end('<!doctype html><title>Sign in</title>'),
  answerWithEmptyBody: ({ response }) => response.end(),
  answerWithBadGateway: ({ response }) => response.writeHead(502).end(),
  denyAccess: ({ response }) => response.writeHead(403).end('file-access-not-allowed'),
  removeDateHeader: createResponseFault(({ headers: { date, ...headers }, ...rest }) => ({ ...rest, headers })),
};

/** Applies `fault` to `requestCount` sync requests, starting at the first one that carries messages. */
export function createUploadFault(fault, requestCount = Infinity) {
  let remainingCount = requestCount;
  let hasUploaded = false;
  return (exchange) => {
    hasUploaded ||= fromBinary(SyncRequestSchema, exchange.body).messages.length > 0;
    return hasUploaded && remainingCount-- > 0 ? fault(exchange) : relayResponse(exchange);
  };
}

/** Returns a fault that delays the request until `runAction` has finished, and then relays it. */
export function createDelayFault(runAction) {
  return (exchange) => runAction().then(() => relayResponse(exchange));
}

export function createBodyLimitFault(maxByteCount) {
  return (exchange) =>
    exchange.body.length > maxByteCount ? exchange.response.writeHead(413).end() : relayResponse(exchange);
}

/**
 * Starts a loopback proxy in front of `server`, and stops it after the test. It can be used in place of that server.
 */
export async function startFaultProxy(server) {
  const requests = [];
  let injection = null;
  const proxy = createServer(async (request, response) => {
    const { url, method, headers } = request;
    const [path] = url.split('?');
    const body = await buffer(request);
    const signal = new AbortController().signal;
    const forwardRequest = () => nodeHttpClient.sendRequest({ url: server.url + url, method, headers, body, signal });
    requests.push({ path, byteCount: body.length });
    const isFaulty = injection?.path === path && injection.remainingCount-- > 0;
    await (isFaulty ? injection.fault : relayResponse)({ body, response, forwardRequest });
  }).listen(0, LOOPBACK_ADDRESS);
  await once(proxy, 'listening');
  registerCleanup(() => proxy.close().closeAllConnections());

  const url = `http://${LOOPBACK_ADDRESS}:${proxy.address().port}`;
  return {
    url,
    connection: { ...server.connection, serverUrl: url },
    listRequests: (path) => requests.filter((request) => request.path === path),
    injectFault(path, fault, requestCount = Infinity) {
      injection = { path, fault, remainingCount: requestCount };
    },
    clearFault() {
      injection = null;
    },
  };
}
