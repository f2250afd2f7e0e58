/** Each step is a task of its own, so that a tap or an answer from SQLite gets in between. */
export async function inSteps(steps: readonly (() => unknown)[], signal?: AbortSignal): Promise<void> {
  for (const step of steps) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) return;
    await step();
  }
}
