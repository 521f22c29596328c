interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

export interface BatchOptions<Input> {
  /** A batch closes once its inputs weigh this much. */
  maxWeight: number;
  weight?(input: Input): number;
  /** How many runs may overlap. */
  atOnce?: number;
  /** Whether the calls of a failed run try again one by one, so that only the one at fault fails. */
  retriesAlone?: (error: unknown) => boolean;
}

/**
 * Lets concurrent calls share one run of `handle`, which gives an output per input. A call never joins a run
 * that has begun, so it sees all that was committed before it was made.
 */
export function batched<Input, Output>(
  handle: (inputs: Input[]) => Promise<Output[]>,
  { maxWeight, weight = () => 1, atOnce = 1, retriesAlone }: BatchOptions<Input>,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  const running = new Set<Waiting<Input, Output>[]>();
  let isPlanned = false;

  async function settle(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await handle(batch.map(({ input }) => input));
      batch.forEach((call, index) => call.resolve(outputs[index] as Output));
    } catch (error) {
      if (batch.length > 1 && retriesAlone?.(error)) for (const call of batch) await settle([call]);
      else for (const call of batch) call.reject(error);
    }
  }

  function start(): void {
    if (!mayStart()) return;
    let total = 0;
    const overflow = waiting.findIndex(({ input }) => (total += weight(input)) > maxWeight);
    const batch = waiting.splice(0, overflow === -1 ? waiting.length : Math.max(1, overflow));
    running.add(batch);
    void settle(batch).then(() => {
      running.delete(batch);
      next();
    });
  }

  /** A run overlaps another only if it is as large, since many small runs cost more than a few large ones. */
  function mayStart(): boolean {
    if (waiting.length === 0 || running.size >= atOnce) return false;
    return [...running].every((batch) => waiting.length >= batch.length);
  }

  function next(): void {
    if (isPlanned || !mayStart()) return;
    isPlanned = true;
    setImmediate(() => {
      isPlanned = false;
      start();
    });
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      next();
    });
}
