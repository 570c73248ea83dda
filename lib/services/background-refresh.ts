/** Runs a task periodically while the app is closed, when the operating system allows it. */
export interface BackgroundRefresh {
  /** Must be called while the entry module is evaluated. */
  defineTask(task: () => Promise<void>): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}
