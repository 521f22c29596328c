// `serve` with its protection taken out: a write is answered first and committed a moment later.
import { setTimeout } from 'node:timers/promises';
import { openCampus } from '../../campus.ts';
import { readConfig } from '../../platform/config.ts';
import { createHttpServer } from '../../platform/http/server.ts';
import { commitThroughWrite } from './commit-through-write.ts';

const context = await openCampus({ config: readConfig(process.env, { demo: false }) });
const { write } = context.db;
context.db.write = (work) =>
  new Promise((resolve, reject) => {
    write(async (tx) => {
      resolve(await work(tx));
      await setTimeout(300);
    }).catch(reject);
  });
commitThroughWrite(context.db);
await (await createHttpServer(context)).listen({ host: context.config.HOST, port: context.config.PORT });
console.log('Ready:');
