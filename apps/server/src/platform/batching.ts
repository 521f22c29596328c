import { setImmediate } from 'node:timers/promises';

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

export interface BatchOptions<Input> {
  /** A batch closes once its inputs weigh this much. */
  maxWeight: number;
  weight?(input: Input): number;
  /** For how many turns of the event loop to wait, as long as each brings more calls. */
  gatherTurns?: number;
}

/**
 * Lets concurrent calls share one run of `handle`, which gives an output per input. A call never joins a run
 * that has begun, so it sees all that was committed before it was made.
 */
export function batched<Input, Output>(
  handle: (inputs: Input[]) => Promise<Output[]>,
  { maxWeight, weight = () => 1, gatherTurns = 0 }: BatchOptions<Input>,
): (input: Input) => Promise<Output> {
  const waiting: Waiting<Input, Output>[] = [];
  let draining = false;

  async function settle(batch: Waiting<Input, Output>[]): Promise<void> {
    try {
      const outputs = await handle(batch.map(({ input }) => input));
      batch.forEach((call, index) => call.resolve(outputs[index] as Output));
    } catch (error) {
      for (const call of batch) call.reject(error);
    }
  }

  async function drain(): Promise<void> {
    // Requests that are already on their way join this run rather than wait for the next.
    for (let turn = 0, seen = 0; turn < gatherTurns && waiting.length > seen; turn++) {
      seen = waiting.length;
      await setImmediate();
      await setImmediate();
    }
    let total = 0;
    const overflow = waiting.findIndex(({ input }) => (total += weight(input)) > maxWeight);
    await settle(waiting.splice(0, overflow === -1 ? waiting.length : Math.max(1, overflow)));
    if (waiting.length > 0) void setImmediate().then(drain);
    else draining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (draining) return;
      draining = true;
      void setImmediate().then(drain);
    });
}
