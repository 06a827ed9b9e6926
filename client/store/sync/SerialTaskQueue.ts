/** Runs one task at a time, in order. A task joins one with the same key that has not started. */
export class SerialTaskQueue {
  private tail: Promise<void> = Promise.resolve();
  private readonly waitingTasks = new Map<string, Promise<void>>();

  enqueue(key: string, task: () => Promise<void>): Promise<void> {
    const waitingTask = this.waitingTasks.get(key);
    if (waitingTask) return waitingTask;

    const result = this.tail.then(() => {
      this.waitingTasks.delete(key);
      return task();
    });
    this.waitingTasks.set(key, result);
    // The caller receives the rejection through `result`; the next task still runs.
    this.tail = result.catch(() => {});
    return result;
  }

  waitUntilIdle(): Promise<void> {
    return this.tail;
  }
}
