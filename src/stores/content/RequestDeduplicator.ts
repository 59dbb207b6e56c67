/** Lets concurrent callers with the same key share one request. */
export class RequestDeduplicator<Result> {
  private readonly pendingRequests = new Map<string, Promise<Result>>();

  runRequest(
    key: string,
    startRequest: () => Promise<Result>,
  ): Promise<Result> {
    const request =
      this.pendingRequests.get(key) ??
      startRequest().finally(() => this.pendingRequests.delete(key));
    this.pendingRequests.set(key, request);
    return request;
  }
}
