/** Drops "https://" to save space. "http://" stays, because it tells the user that the connection is not encrypted. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
