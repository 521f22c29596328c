import { setImmediate } from 'node:timers/promises';
import { foods, importMenu, listFoods, saveFood } from '@campus/contract/foods';
import type { Food } from '@campus/domain/foods';
import type { Feature } from '../../platform/context.ts';
import type { Sql } from '../../platform/database/index.ts';
import { withUpload } from '../../platform/files/upload.ts';
import { inWorker } from '../../platform/files/worker.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { audited } from '../staff/index.ts';
import { listPublished, publish } from '../sync/index.ts';
import type { Menu } from './menu.ts';

const MENU_BYTES = 20 * 2 ** 20;
const FOODS_PER_COMMIT = 1000;

export const foodsFeature: Feature = {
  name: 'foods',
  endpoints(context) {
    const store = (tx: Sql, some: Food[]): Promise<void> =>
      publish(
        context,
        tx,
        foods,
        some.map((data) => ({ id: data.id, data })),
      );
    return [
      endpoint(listFoods, async () => ({
        foods: (await listPublished(context.db.read, foods)).map(({ data }) => data),
      })),
      endpoint(saveFood, ({ body, caller }) =>
        audited(
          context,
          caller,
          { action: body.archived ? 'food.archive' : 'food.save', subject: body.id, detail: body.name },
          (tx) => store(tx, [body]),
        ),
      ),
      endpoint(importMenu, async ({ query, caller, request }) => {
        const menu = await withUpload(context, request, MENU_BYTES, (path) =>
          inWorker<Menu>('foods/menu', { path, choices: query }),
        );
        // What an operator added to a food by hand outlives the next import.
        const known = new Map(
          (query.store ? await listPublished(context.db.read, foods) : []).map(({ data }) => [data.id, data]),
        );
        for (const food of menu.foods) {
          const { aliases = [], kind = food.kind } = known.get(food.id) ?? {};
          Object.assign(food, { aliases, kind });
        }
        for (; query.store && menu.foods.length > 0; await setImmediate()) {
          const some = menu.foods.splice(0, FOODS_PER_COMMIT);
          await audited(context, caller, { action: 'foods.import', detail: String(some.length) }, (tx) =>
            store(tx, some),
          );
        }
        return menu.preview;
      }),
    ];
  },
};
