import type { Invocation, InvocationQueue } from '../../src/core/integrations/shortcuts/invocation';

export class FakeInvocationQueue implements InvocationQueue {
  readonly resultsByInvocationId = new Map<string, string>();
  private readonly invocations = new Map<string, Invocation>();
  private readonly listeners = new Set<() => Promise<void>>();

  /** Stores `invocation` as native code does, and resolves when every listener has finished. */
  async dispatchInvocation(invocation: Invocation): Promise<void> {
    this.invocations.set(invocation.id, invocation);
    await Promise.all([...this.listeners].map((listener) => listener()));
  }

  async listInvocations(): Promise<Invocation[]> {
    return [...this.invocations.values()];
  }

  async removeInvocation(invocationId: string): Promise<void> {
    this.invocations.delete(invocationId);
  }

  async finishInvocation(invocationId: string, result: string): Promise<void> {
    this.resultsByInvocationId.set(invocationId, result);
  }

  subscribe(listener: () => Promise<void>): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
