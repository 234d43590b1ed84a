/** Returns whether `token` is an API key and not a session token, which is a UUID. */
export function isApiKey(token: string | null): boolean {
  return token !== null && /^actual_[\w-]+$/.test(token);
}
