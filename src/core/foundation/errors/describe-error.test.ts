import { AppError } from './app-error';
import { describeError } from './describe-error';

describe('describeError', () => {
  it.each([
    ['serverUnreachable', /Can’t reach the server/],
    ['unexpectedResponse', /proxy or login page/],
    ['clockDrift', /date and time/],
  ])('explains %s with %s', (code, expectedPattern) => {
    expect(describeError(new AppError(code, 'Request failed'))).toMatch(expectedPattern);
  });

  it('rounds the wait of a rate limit up to whole minutes', () => {
    const error = new AppError('tooManyRequests', 'Request failed', { details: { retryAfterSeconds: 61 } });

    expect(describeError(error)).toBe('Too many attempts. Try again in 2 minutes.');
  });

  it('omits the message of an unknown error, which can quote an amount', () => {
    expect(describeError(new Error('amount 1850 is invalid'))).toBe('Something went wrong. Try again.');
  });
});
