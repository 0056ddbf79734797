/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The task's caller receives its failure; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
