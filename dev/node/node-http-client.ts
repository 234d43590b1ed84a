import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import type { HttpClient } from '../../src/core/server/http-client';

/** Built on node:http, because Node's fetch needs WebAssembly, which `node --jitless` lacks. */
export const nodeHttpClient: HttpClient = {
  async sendRequest({ url, method, headers, body, signal, onDownloadProgress }) {
    const transport = url.startsWith('https:') ? https : http;
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      transport.request(url, { method, headers, signal, agent: false }, resolve).on('error', reject).end(body);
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
