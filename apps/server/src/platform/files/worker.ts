import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { ApiError } from '@campus/contract';
import { UnreadableFile } from '@campus/domain/imports';
import { workerFile } from '../paths.ts';

const AT_ONCE = 2;
const HEAP_MB = 1024;
let running = 0;
const waiting: (() => void)[] = [];

type Message = { result: unknown } | { refusal: Pick<UnreadableFile, 'code' | 'message' | 'question'> };

/** Runs `features/<name>.worker.ts` on another thread, so that no request waits for it. */
export async function inWorker<Result>(name: string, input: unknown): Promise<Result> {
  if (running < AT_ONCE) running++;
  else await new Promise<void>((resolve) => waiting.push(resolve));
  const worker = new Worker(workerFile(`features/${name}`), {
    workerData: input,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [message] = (await once(worker, 'message')) as [Message];
    if ('result' in message) return message.result as Result;
    throw new ApiError(422, message.refusal.code, message.refusal.message, message.refusal.question);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new ApiError(413, 'too_large', 'The file needs more memory than one import may use.');
  } finally {
    await worker.terminate();
    const next = waiting.shift();
    if (next) next();
    else running--;
  }
}

/** The worker's side of `inWorker`. */
export async function answerParent<Input>(work: (input: Input) => unknown): Promise<void> {
  try {
    parentPort?.postMessage({ result: await work(workerData as Input) } satisfies Message);
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    parentPort?.postMessage({
      refusal: { code: error.code, message: error.message, question: error.question },
    } satisfies Message);
  }
}
