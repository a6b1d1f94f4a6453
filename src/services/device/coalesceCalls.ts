/** Returns a function whose concurrent calls share one run of `task`. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () =>
    (pendingResult ??= task().finally(() => {
      pendingResult = undefined;
    }));
}
