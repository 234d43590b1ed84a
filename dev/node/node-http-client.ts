import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { addAbortSignal } from 'node:stream';
import tls, { type TLSSocket } from 'node:tls';
import { createCertificateError, type HttpClient, type HttpRequest } from '../../src/core/server/http-client';

/** Built on node:http, because Node's fetch needs WebAssembly, which `node --jitless` lacks. */
export const nodeHttpClient: HttpClient = {
  async sendRequest(request) {
    const { url, method, headers, body, signal, onDownloadProgress } = request;
    const tlsSocket = url.startsWith('https:') ? await connectTls(request) : null;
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
  },
};

/** Checks the certificate before the request is written. Node's own check would not report the fingerprint. */
async function connectTls({ url, signal, trustedFingerprint }: HttpRequest): Promise<TLSSocket> {
  const { hostname, port } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  const servername = isIP(host) ? undefined : host;
  const socket = tls.connect({ host, port: Number(port || 443), servername, rejectUnauthorized: false });
  await once(addAbortSignal(signal, socket), 'secureConnect');
  const { fingerprint256 } = socket.getPeerCertificate();
  if (!socket.authorized && fingerprint256 !== trustedFingerprint) {
    socket.destroy();
    throw createCertificateError(fingerprint256);
  }
  return socket;
}
