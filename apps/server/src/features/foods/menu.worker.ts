import type { MenuChoices } from '@campus/contract/foods';
import type { Encoding } from '@campus/domain/encodings';
import { openTables } from '../../platform/files/open.ts';
import { answerParent } from '../../platform/files/worker.ts';
import { readMenu } from './menu.ts';

await answerParent(
  async ({ path, choices }: { path: string; choices: MenuChoices & { encoding?: Encoding } }) =>
    readMenu(await openTables(path, choices.encoding), choices),
);
