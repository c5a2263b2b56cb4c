/** Resolves when `task` does or after `timeoutMs`, whichever is first. `task` is not cancelled. */
export function waitAtMost(task: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    task.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
