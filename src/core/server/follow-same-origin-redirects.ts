import { AppError } from '../foundation/errors/app-error';
import type { HttpClient, HttpRequest, HttpResponse } from './http-client';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;

/** Sends `request`. It carries secrets, so a redirect to another scheme, host or port is refused. */
export async function followSameOriginRedirects(
  httpClient: HttpClient,
  request: HttpRequest,
  redirectCount = 0,
): Promise<HttpResponse> {
  const response = await httpClient.sendRequest(request);
  const { location } = response.headers;
  if (!REDIRECT_STATUSES.includes(response.status) || location === undefined) {
    return response;
  }
  if (redirectCount === MAX_REDIRECT_COUNT || !URL.canParse(location, request.url)) {
    throw new AppError('unexpectedResponse', `Received an invalid Location or over ${MAX_REDIRECT_COUNT} redirects`);
  }
  const target = new URL(location, request.url);
  if (target.origin !== new URL(request.url).origin) {
    throw new AppError('crossOriginRedirect', `Refused status ${response.status} to another origin`, {
      details: { redirectOrigin: `${target.protocol}//${target.host}` },
    });
  }
  // Unlike a browser, keep the method after 301 and 302: the server has no GET form of its POST routes.
  const nextRequest: HttpRequest = response.status === 303 ? { ...request, method: 'GET', body: undefined } : request;
  return followSameOriginRedirects(httpClient, { ...nextRequest, url: target.href }, redirectCount + 1);
}
