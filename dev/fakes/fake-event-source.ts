/** Stands in for a device service that reports events, such as `NetworkMonitor`. */
export class FakeEventSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
