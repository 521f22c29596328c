import { downloadStatement, listStatements } from '@campus/contract/coupons';
import type { Context } from '../../platform/context.ts';
import { CSV_START, csvLines } from '../../platform/files/csv.ts';
import { endpoint, RawReply, type Endpoint } from '../../platform/http/endpoint.ts';
import { notFound } from '../../platform/http/errors.ts';
import { itemOf } from './catalogue.ts';
import { salesBetween, totalOf } from './sales.ts';

export function statementEndpoints({ db }: Context): Endpoint[] {
  const usedIn = (storeId: string, month: string) =>
    salesBetween(db.read, storeId, `${month}-01`, `${month}-31`);

  return [
    endpoint(listStatements, async ({ query }) => {
      const statements = [];
      for (const store of await db.read
        .selectFrom('stores')
        .select(['id', 'name'])
        .orderBy('name')
        .orderBy('id')
        .execute()) {
        statements.push({ ...store, ...totalOf(await usedIn(store.id, query.month)) });
      }
      return { statements };
    }),
    endpoint(downloadStatement, async ({ params, query }) => {
      const { name } = await db.read
        .selectFrom('stores')
        .select('name')
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => notFound('store'));
      const lines = await usedIn(params.id, query.month);
      const total = totalOf(lines);
      const rows = [
        ['Store 매장', 'Date 날짜', 'Item', '상품', 'Coupons 수량', 'Price 단가', 'Amount 금액'],
        ...lines.map((line) => [
          name,
          line.day,
          itemOf(line).en,
          itemOf(line).ko,
          line.used,
          line.cash_cents / 100,
          (line.used * line.cash_cents) / 100,
        ]),
        [name, 'Total 합계', '', '', total.used, '', total.cashCents / 100],
      ];
      const fileName = encodeURIComponent(`${name} ${query.month}.csv`).replace(/['()*]/g, '_');
      return new RawReply(CSV_START + csvLines(rows), {
        'content-disposition': `attachment; filename*=UTF-8''${fileName}`,
      });
    }),
  ];
}
