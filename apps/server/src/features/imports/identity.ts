import { hash } from 'node:crypto';
import type { Measurement } from '@campus/domain/records';

const digest = (text: string): string => hash('sha256', text, 'base64url').slice(0, 16);

/** The same reading from two files, or typed and then imported, has one fingerprint. */
export function fingerprintOf(record: Measurement): string {
  const values =
    'value1' in record
      ? [record.value1.toFixed(1), record.type === 'bp' && record.value2.toFixed()]
      : 'minutes' in record
        ? [record.minutes]
        : record.type === 'medication'
          ? [record.name, record.status]
          : [record.note, ...record.foods.map(({ food }) => food.id)];
  return digest([record.type, Math.floor(record.takenAt / 1000), ...values].join());
}

/** Ids of one import rise with time, which keeps its writes close together in the index. */
export const importedRowId = (order: number, content: unknown): string =>
  `i${(order + 2 ** 42).toString(36).padStart(9, '0')}${digest(JSON.stringify(content)).slice(0, 10)}`;
