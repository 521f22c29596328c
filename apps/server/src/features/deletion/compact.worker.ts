import { DatabaseSync } from 'node:sqlite';
import { answerParent } from '../../platform/files/worker.ts';

await answerParent((file: string) => {
  const database = new DatabaseSync(file, { timeout: 5000 });
  try {
    database.exec('pragma synchronous = full; vacuum');
  } finally {
    database.close();
  }
});
