import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { generate } from 'selfsigned';
import { LOOPBACK_ADDRESS } from '../../dev/node/child-processes';
import { AUTHORITY_PATH } from './client-certificates';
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
 * `pathPrefix`, and shows a login page to a request that lacks `requiredHeader`. With `clientAuth` it requests a client
 * certificate. Without a valid one it then closes the connection (`close`, like Caddy), returns an error page
 * (`errorPage`, like nginx) or continues (`optional`).
 */
export async function startReverseProxy(server, { pathPrefix = '', requiredHeader = null, clientAuth = null } = {}) {
  const certificate = await generateCertificate();
  const requestPaths = [];
  const receivedTokens = new Set();
  const tlsOptions = {
    ca: readFileSync(AUTHORITY_PATH),
    requestCert: clientAuth !== null,
    rejectUnauthorized: clientAuth === 'close',
  };
  const proxyServer = https.createServer({ ...certificate, ...tlsOptions }, (request, response) => {
    const { url, method, headers } = request;
    requestPaths.push(url);
    if ('x-actual-token' in headers) {
      receivedTokens.add(headers['x-actual-token']);
    }
    if (clientAuth === 'errorPage' && !request.socket.authorized) {
      response.writeHead(400, { 'Content-Type': 'text/html' }).end('<!doctype html><title>Bad certificate</title>');
      return;
    }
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
  const stop = () => proxyServer.close().closeAllConnections();
  registerCleanup(stop);

  const proxy = {
    url: `https://localhost:${proxyServer.address().port}${pathPrefix}`,
    fingerprint: certificate.fingerprint,
    requestPaths,
    receivedTokens,
    stop,
    async replaceCertificate() {
      const newCertificate = await generateCertificate();
      proxyServer.setSecureContext(newCertificate);
      proxy.fingerprint = newCertificate.fingerprint;
    },
  };
  return proxy;
}
