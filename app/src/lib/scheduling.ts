/** Resolves in a later task, which lets a pending frame be drawn first. */
export function yieldToFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export interface IncrementalTask<Result> {
  /** Runs one step in each timer task. Later calls wait for the same run. */
  runInBackground(): Promise<Result>;
  /** Runs the remaining steps at once. */
  getResult(): Result;
}

/** Wraps a generator that yields wherever its work may pause for input. */
export function createIncrementalTask<Result>(steps: Generator<void, Result>): IncrementalTask<Result> {
  let lastStep: IteratorResult<void, Result> | undefined;
  let backgroundRun: Promise<Result> | undefined;

  async function runSteps(): Promise<Result> {
    await yieldToFrame();
    while (!lastStep?.done) {
      // The timer starts before the step, so that its minimum delay adds no idle time.
      const nextTask = yieldToFrame();
      lastStep = steps.next();
      await nextTask;
    }
    return lastStep.value;
  }

  return {
    runInBackground: () => (backgroundRun ??= runSteps()),
    getResult() {
      while (!lastStep?.done) lastStep = steps.next();
      return lastStep.value;
    },
  };
}
