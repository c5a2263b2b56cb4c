/** Runs asynchronous tasks one at a time, in order. A failed task does not stop later ones. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }

  /** Also waits for tasks that are enqueued in the meantime. */
  async waitUntilIdle(): Promise<void> {
    const { tail } = this;
    await tail;
    if (tail !== this.tail) await this.waitUntilIdle();
  }
}
