import { type } from 'arktype';
import { createRejection, createSuccess, type Result } from '../foundation/errors/result';
import type { Translator } from '../foundation/i18n/translator';

export const proxyHeaderSchema = type({ name: 'string', value: 'string' });

/** A header that an access proxy in front of the server requires. */
export type ProxyHeader = typeof proxyHeaderSchema.infer;

/** The text to show beside each field, or null when the field is valid. */
export type ProxyHeaderErrors = Record<keyof ProxyHeader, string | null>;

export const MAX_PROXY_HEADER_COUNT = 8;
const MAX_VALUE_LENGTH = 4096;

/** A token as RFC 9110 defines it. */
const NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]{1,100}$/;
const RESERVED_NAME_PATTERN =
  /^(x-actual-.*|content-.*|host|connection|transfer-encoding|accept-encoding|cache-control)$/i;
/** Android's HTTP client throws on any other character. */
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Returns the trimmed headers of the `rows` that are not blank. A rejection has one item for each of `rows`. */
export function parseProxyHeaders(
  t: Translator,
  rows: readonly ProxyHeader[],
): Result<ProxyHeader[], ProxyHeaderErrors[]> {
  const headers = rows.map(({ name, value }) => ({ name: name.trim(), value: value.trim() }));
  const rowErrors = headers.map((header, index) =>
    isBlankHeader(header)
      ? { name: null, value: null }
      : {
          name: describeNameError(t, header.name, headers.slice(0, index)),
          value: describeValueError(t, header.value),
        },
  );
  return rowErrors.some(({ name, value }) => name !== null || value !== null)
    ? createRejection(rowErrors)
    : createSuccess(headers.filter((header) => !isBlankHeader(header)));
}

function isBlankHeader({ name, value }: ProxyHeader): boolean {
  return name === '' && value === '';
}

function describeNameError(t: Translator, name: string, earlierHeaders: ProxyHeader[]): string | null {
  if (!NAME_PATTERN.test(name)) {
    return t('Enter a name made of letters, digits and hyphens.');
  }
  if (RESERVED_NAME_PATTERN.test(name)) {
    return t('The app sets this header itself.');
  }
  const isDuplicate = earlierHeaders.some((header) => header.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? t('This header is already in the list.') : null;
}

function describeValueError(t: Translator, value: string): string | null {
  if (value === '') {
    return t('Enter a value.');
  }
  if (value.length > MAX_VALUE_LENGTH) {
    return t('Use at most {{count}} characters.', {
      count: MAX_VALUE_LENGTH,
      defaultValue_one: 'Use at most {{count}} character.',
    });
  }
  return PRINTABLE_ASCII_PATTERN.test(value) ? null : t('Use one line, without accents, curly quotes or emoji.');
}
