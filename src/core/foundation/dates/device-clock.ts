export interface DeviceClock {
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
}
