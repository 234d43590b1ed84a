/** Returns `serverUrl` without "https://". It keeps "http://", which shows that the connection is not encrypted. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
