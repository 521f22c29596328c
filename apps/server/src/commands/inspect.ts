import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { importAnswersSchema } from '@campus/contract/imports';
import { encodings } from '@campus/domain/encodings';
import { LISTED_SKIPS, skipReasons, UnreadableFile } from '@campus/domain/imports';
import { readFile } from '../features/imports/reading/index.ts';
import { CommandError } from '../platform/command.ts';

const OPTIONS = {
  encoding: 'encoding',
  dateOrder: 'date-order',
  weightUnit: 'weight-unit',
  glucoseUnit: 'glucose-unit',
} as const;

export async function run(args: string[]): Promise<void> {
  const options = Object.fromEntries(
    Object.values(OPTIONS).map((name) => [name, { type: 'string' } as const]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new CommandError('Name one file: campus-health inspect FILE');
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new CommandError(`There is no file at ${path}.`);
  const answers = importAnswersSchema.safeParse(
    Object.fromEntries(Object.entries(OPTIONS).map(([answer, name]) => [answer, values[name]])),
  );
  if (!answers.success)
    throw new CommandError(
      `Use --date-order dmy|mdy|ymd, --weight-unit kg|lb, --glucose-unit mg/dL|mmol/L and --encoding ${encodings.join('|')}.`,
    );

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const findings = await readFile(path, { ...answers.data, timeZone }, Date.now()).catch((error: unknown) => {
    if (!(error instanceof UnreadableFile)) throw error;
    const { question } = error;
    const advice = question
      ? ` Pass --${OPTIONS[question.about as keyof typeof OPTIONS]} ${question.options.join(' or ')}.`
      : '';
    throw new CommandError(error.message + advice);
  });
  const unlisted = findings.skipped.length >= LISTED_SKIPS;
  console.log(
    JSON.stringify(
      {
        checkups: findings.checkups,
        measurements: findings.measurements.map((record) => ({
          ...record,
          takenAt: new Date(record.takenAt).toISOString(),
        })),
        skipped: findings.skipped.map(({ where, reason }) => ({ where, reason: skipReasons[reason].en })),
        ...(unlisted && { skippedTotals: findings.skipCounts }),
      },
      null,
      2,
    ),
  );
}
