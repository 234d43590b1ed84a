import { type } from 'arktype';

export const proxyHeaderSchema = type({ name: 'string', value: 'string' });

/** A header that an access proxy in front of the server requires. */
export type ProxyHeader = typeof proxyHeaderSchema.infer;

/** The message to show beside each field, or null when the field is valid. */
export type ProxyHeaderErrors = Record<keyof ProxyHeader, string | null>;

export type ProxyHeadersResult =
  { status: 'valid'; headers: ProxyHeader[] } | { status: 'invalid'; rowErrors: ProxyHeaderErrors[] };

export const MAX_PROXY_HEADER_COUNT = 8;
const MAX_VALUE_LENGTH = 4096;

/** A token as RFC 9110 defines it. */
const NAME_PATTERN = /^[\w!#$%&'*+.^`|~-]{1,100}$/;
const RESERVED_NAME_PATTERN =
  /^(x-actual-.*|content-.*|host|connection|transfer-encoding|accept-encoding|cache-control)$/i;
/** Android's HTTP client throws on any other character. */
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Validates the rows of the form. Blank rows are dropped; `rowErrors` has one entry for each of `rows`. */
export function parseProxyHeaders(rows: readonly ProxyHeader[]): ProxyHeadersResult {
  const headers = rows.map(({ name, value }) => ({ name: name.trim(), value: value.trim() }));
  const rowErrors = headers.map((header, index) =>
    isBlankHeader(header)
      ? { name: null, value: null }
      : { name: validateName(header.name, headers.slice(0, index)), value: validateValue(header.value) },
  );
  return rowErrors.some(({ name, value }) => name !== null || value !== null)
    ? { status: 'invalid', rowErrors }
    : { status: 'valid', headers: headers.filter((header) => !isBlankHeader(header)) };
}

function isBlankHeader({ name, value }: ProxyHeader): boolean {
  return name === '' && value === '';
}

function validateName(name: string, earlierHeaders: ProxyHeader[]): string | null {
  if (!NAME_PATTERN.test(name)) {
    return 'Enter a name made of letters, digits and hyphens.';
  }
  if (RESERVED_NAME_PATTERN.test(name)) {
    return 'The app sets this header itself.';
  }
  const isDuplicate = earlierHeaders.some((header) => header.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'This header is already in the list.' : null;
}

function validateValue(value: string): string | null {
  if (value === '') {
    return 'Enter a value.';
  }
  if (value.length > MAX_VALUE_LENGTH) {
    return `Use at most ${MAX_VALUE_LENGTH} characters.`;
  }
  return PRINTABLE_ASCII_PATTERN.test(value) ? null : 'Use one line, without accents, curly quotes or emoji.';
}
