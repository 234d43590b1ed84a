import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { generate } from 'selfsigned';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { registerCleanup } from './register-cleanup';

async function generateCertificate() {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  return { key, cert, fingerprint: new X509Certificate(cert).fingerprint256 };
}

/**
 * Starts an HTTPS proxy with a self-signed certificate in front of `server`, until the test ends. It strips
 * `pathPrefix`, and shows a login page to a request that lacks `requiredHeader`.
 */
export async function startReverseProxy(server, { pathPrefix = '', requiredHeader = null } = {}) {
  const certificate = await generateCertificate();
  const requestPaths = [];
  const proxyServer = https.createServer(certificate, (request, response) => {
    const { url, method, headers } = request;
    requestPaths.push(url);
    if (requiredHeader && headers[requiredHeader.name.toLowerCase()] !== requiredHeader.value) {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('<!doctype html><title>Log in</title>');
      return;
    }
    const upstreamRequest = http.request(server.url + url.slice(pathPrefix.length), { method, headers, agent: false });
    upstreamRequest.on('response', (upstream) =>
      upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
    );
    upstreamRequest.on('error', () => response.destroy());
    request.pipe(upstreamRequest);
  });
  await once(proxyServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  registerCleanup(() => proxyServer.close().closeAllConnections());

  const proxy = {
    url: `https://localhost:${proxyServer.address().port}${pathPrefix}`,
    fingerprint: certificate.fingerprint,
    requestPaths,
    async replaceCertificate() {
      const newCertificate = await generateCertificate();
      proxyServer.setSecureContext(newCertificate);
      proxy.fingerprint = newCertificate.fingerprint;
    },
  };
  return proxy;
}
