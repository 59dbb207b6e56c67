import pLimit from 'p-limit';

/** Leaves bandwidth for the narration of a running walk. */
const MAX_CONCURRENT_TASK_COUNT = 4;

/** Runs the requests of one download. The first failure skips the rest. */
export class TaskPool {
  private readonly limit = pLimit(MAX_CONCURRENT_TASK_COUNT);
  private firstError: unknown;

  cancelTasks(): void {
    this.firstError ??= new Error('the task pool was cancelled');
  }

  /** Settles only when no task runs, so no file is written afterwards. */
  async runTasks<Item, Result>(
    items: readonly Item[],
    runTask: (item: Item) => Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await this.limit.map(items, async (item, index) => {
      try {
        if (!this.firstError) {
          results[index] = await runTask(item);
        }
      } catch (error) {
        this.firstError ??= error;
      }
    });
    if (this.firstError) {
      throw this.firstError;
    }
    return results;
  }
}
