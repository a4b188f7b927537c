import { ApiError } from '../errors/api-error.js';

/** Runs tasks one at a time, in the order of their arrival. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A task that has waited `timeoutMs` by its turn is refused, not started. */
  constructor(private readonly timeoutMs: number) {}

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const deadlineMs = performance.now() + this.timeoutMs;
    const result = this.lastTask.then(() => {
      if (performance.now() >= deadlineMs) {
        throw new ApiError(
          'service_unavailable',
          `The request was queued for more than ${this.timeoutMs} ms`,
        );
      }
      return task();
    });
    this.lastTask = result.catch(() => {});
    return result;
  }
}
