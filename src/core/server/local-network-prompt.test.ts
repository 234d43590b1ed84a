import { FakeEventSource } from '../../../dev/fakes/fake-event-source';
import { t } from '../../../test/support/test-translator';
import { AppError } from '../foundation/errors/app-error';
import { describeError } from '../foundation/errors/describe-error';
import { retryAfterLocalNetworkPrompt } from './local-network-prompt';

beforeEach(() => jest.useFakeTimers());

/** The first attempt fails with `code`, and the second succeeds. */
function startConnection(code = 'serverUnreachable') {
  const prompt = new FakeEventSource();
  const connect = jest.fn().mockRejectedValueOnce(new AppError(code, 'Request failed')).mockResolvedValue('connected');
  return {
    prompt,
    connect,
    outcome: retryAfterLocalNetworkPrompt(prompt, connect).catch((error) => describeError(t, error)),
  };
}

describe('retryAfterLocalNetworkPrompt', () => {
  it('connects after a prompt that was open for a minute', async () => {
    const { prompt, outcome } = startConnection();
    await jest.advanceTimersByTimeAsync(200);
    prompt.emitEvent(true);
    await jest.advanceTimersByTimeAsync(60_000);

    prompt.emitEvent(false);

    expect(await outcome).toBe('connected');
  });

  it('does not retry while the prompt is open', async () => {
    const { prompt, connect } = startConnection();

    prompt.emitEvent(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(connect).toHaveBeenCalledTimes(1);
  });

  it('names the permission when no prompt appears', async () => {
    const { outcome } = startConnection();

    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toMatch(/Local Network/);
  });

  it('keeps the error of a server that answered', async () => {
    expect(await startConnection('serverError').outcome).toMatch(/had a problem/);
  });
});
