/** A failure that the person at the terminal can fix. It is printed without a stack, and the exit code is 1. */
export class CommandError extends Error {}

export interface Command {
  run(args: string[]): Promise<void>;
}
