import { t } from '../../../../test/support/test-translator';
import { AppError } from './app-error';
import { describeError } from './describe-error';

describe('describeError', () => {
  it.each([
    ['serverUnreachable', /Can’t reach the server/],
    ['unexpectedResponse', /proxy or login page/],
    ['clockDrift', /date and time/],
  ])('describes %s with text that matches %s', (code, expectedPattern) => {
    expect(describeError(t, new AppError(code, 'Request failed'))).toMatch(expectedPattern);
  });

  it('rounds the retry delay of a rate limit up to whole minutes', () => {
    const error = new AppError('tooManyRequests', 'Request failed', { details: { retryAfterSeconds: 61 } });

    expect(describeError(t, error)).toBe('Too many attempts. Try again in 2 minutes.');
  });

  it('omits the message of an unknown error, which can quote an amount', () => {
    expect(describeError(t, new Error('amount 1850 is invalid'))).toBe('Something went wrong. Try again.');
  });
});
