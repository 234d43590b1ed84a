/** Returns an `HttpResponse` for a mock `HttpClient`. A `body` that is not a string is sent as JSON. */
export function createHttpResponse(status, body = '', headers = {}) {
  return { status, headers, body: new TextEncoder().encode(typeof body === 'string' ? body : JSON.stringify(body)) };
}
