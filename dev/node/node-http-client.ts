import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { addAbortSignal } from 'node:stream';
import tls, { type TLSSocket } from 'node:tls';
import type { HttpClient, HttpRequest, HttpResponse, TlsHandshake } from '../../src/core/server/http-client';
import { createIdentityContext } from './node-identity-provider';

type HandshakeListener = (handshake: TlsHandshake) => void;

/** Built on node:http, because Node's fetch needs WebAssembly, which `node --jitless` lacks. */
export const nodeHttpClient: Required<HttpClient> = {
  sendRequest: (request) => sendRequest(request),
  async traceRequest(request) {
    let handshake: TlsHandshake = { isClientCertificateRequested: false };
    const outcome = await sendRequest(request, (result) => (handshake = result)).catch((error: unknown) => ({
      errorMessage: String(error),
    }));
    return { ...outcome, ...handshake };
  },
};

async function sendRequest(request: HttpRequest, onHandshake?: HandshakeListener): Promise<HttpResponse> {
  const { url, method, headers, body, signal, onDownloadProgress } = request;
  const tlsSocket = url.startsWith('https:') ? await connectTls(request, onHandshake) : null;
  const clientRequest = tlsSocket
    ? https.request(url, { method, headers, signal, defaultPort: 443, createConnection: () => tlsSocket })
    : http.request(url, { method, headers, signal, agent: false });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    clientRequest.on('response', resolve).on('error', reject).end(body);
  });
  const totalByteCount = Number(response.headers['content-length']) || null;
  const chunks: Buffer[] = [];
  let receivedByteCount = 0;
  for await (const chunk of response) {
    chunks.push(chunk);
    receivedByteCount += chunk.length;
    onDownloadProgress?.(receivedByteCount, totalByteCount);
  }
  return {
    status: response.statusCode ?? 0,
    headers: Object.fromEntries(Object.entries(response.headers).map(([name, value]) => [name, String(value)])),
    body: Buffer.concat(chunks),
  };
}

/** Checks the certificate before the request is written. Node's own check would not report the fingerprint. */
async function connectTls(
  { url, signal, trustedFingerprint, clientIdentity }: HttpRequest,
  onHandshake?: HandshakeListener,
): Promise<TLSSocket> {
  const { hostname, port } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  const socket = tls.connect({
    host,
    port: Number(port || 443),
    servername: isIP(host) ? undefined : host,
    rejectUnauthorized: false,
    secureContext: clientIdentity && createIdentityContext(clientIdentity),
  });
  await once(addAbortSignal(signal, socket), 'secureConnect');
  const { fingerprint256 } = socket.getPeerCertificate();
  const isTrusted = socket.authorized || fingerprint256 === trustedFingerprint;
  onHandshake?.({
    untrustedFingerprint: isTrusted ? null : fingerprint256,
    // A server lists signature algorithms only in its CertificateRequest, for which Node has no event.
    isClientCertificateRequested: socket.getSharedSigalgs().length > 0,
  });
  if (!isTrusted) {
    socket.destroy();
    throw new Error(`Certificate ${fingerprint256} is not trusted`);
  }
  return socket;
}
