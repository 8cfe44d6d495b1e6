/** Settles like `promise`, or rejects after `timeoutMs`. The operation itself is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
