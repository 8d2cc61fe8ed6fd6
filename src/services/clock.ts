export interface ClockService {
  /** The device clock, without the server offset. */
  getTimeMs(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
