import { AppError } from '../errors/app-error';

/** Turns an address as a user types it into a base URL without a trailing slash. */
export function normalizeServerUrl(text: string): string {
  const address = text.trim();
  const urlText = address.includes('://') ? address : `https://${address}`;
  const url = URL.canParse(urlText) ? new URL(urlText) : null;
  if (url === null || !['http:', 'https:'].includes(url.protocol)) {
    throw new AppError('invalidServerUrl', 'The server address is not an HTTP or HTTPS URL');
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
