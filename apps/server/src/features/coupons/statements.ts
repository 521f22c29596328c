import { downloadStatement, listStatements } from '@campus/contract/coupons';
import type { Context } from '../../platform/context.ts';
import { CSV_START, csvLines } from '../../platform/files/csv.ts';
import { endpoint, RawReply, type Endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';
import { itemOf } from './catalogue.ts';

export function statementEndpoints({ db }: Context): Endpoint[] {
  const usedIn = (storeId: string, month: string) =>
    db.read
      .selectFrom('redemptions')
      .where('store_id', '=', storeId)
      .where('used_day', '>=', `${month}-01`)
      .where('used_day', '<=', `${month}-31`)
      .select(({ fn }) => fn.countAll<number>().as('used'));

  return [
    endpoint(listStatements, async ({ query }) => {
      const statements = [];
      for (const store of await db.read
        .selectFrom('stores')
        .select(['id', 'name'])
        .orderBy('name')
        .orderBy('id')
        .execute()) {
        const { used, cents } = await usedIn(store.id, query.month)
          .select(({ fn }) => fn.sum<number | null>('cash_cents').as('cents'))
          .executeTakeFirstOrThrow();
        statements.push({ ...store, used, cashCents: cents ?? 0 });
      }
      return { statements };
    }),
    endpoint(downloadStatement, async ({ params, query }) => {
      const { name } = await db.read
        .selectFrom('stores')
        .select('name')
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => notFound('store'));
      const lines = await usedIn(params.id, query.month)
        .select(['used_day', 'item', 'cash_cents'])
        .groupBy(['used_day', 'item', 'cash_cents'])
        .orderBy('used_day')
        .orderBy('item')
        .orderBy('cash_cents')
        .execute();
      const total = (of: (line: (typeof lines)[number]) => number): number =>
        lines.reduce((sum, line) => sum + of(line), 0);
      const rows = [
        ['Store 매장', 'Date 날짜', 'Item', '상품', 'Coupons 수량', 'Price 단가', 'Amount 금액'],
        ...lines.map((line) => [
          name,
          line.used_day,
          itemOf(line).en,
          itemOf(line).ko,
          line.used,
          line.cash_cents / 100,
          (line.used * line.cash_cents) / 100,
        ]),
        [
          name,
          'Total 합계',
          '',
          '',
          total(({ used }) => used),
          '',
          total(({ used, cash_cents }) => used * cash_cents) / 100,
        ],
      ];
      const fileName = encodeURIComponent(`${name} ${query.month}.csv`).replace(/['()*]/g, '_');
      return new RawReply(CSV_START + csvLines(rows), {
        'content-disposition': `attachment; filename*=UTF-8''${fileName}`,
      });
    }),
  ];
}
