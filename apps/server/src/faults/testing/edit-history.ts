import { measurements } from '@campus/contract/records';
import { expect } from 'vitest';

/** The order of edits, written apart from the product's: by stamp, then a delete, then the device's id. */
const compare = (a, b): number =>
  a.stamp - b.stamp ||
  Number(!a.note) - Number(!b.note) ||
  Number(a.deviceId > b.deviceId) - Number(a.deviceId < b.deviceId);

const recordsOf = (snapshot) =>
  snapshot.member_rows
    .filter(({ collection }) => collection === measurements.name)
    .map(({ member_id, id, stamp, device_id, data }) => ({
      row: `${member_id}/${id}`,
      stamp,
      deviceId: device_id,
      note: JSON.parse(data)?.note,
    }));

/** Watches saves and answers, and so knows what the server must hold in the end. An edit's note is unique to it. */
export class EditHistory {
  readonly unanswered = new Set<string>();
  /** What the server had in its last restored backup, and has accepted since. */
  private accepted = [];
  private readonly firstStamps = new Map<string, number>();
  private readonly restamped: string[] = [];
  /** What devices held when the server was restored, and so must offer again. */
  private held = [];

  answered({ accountId, deviceId, changes }, outcomes): void {
    for (const { entry, stamp, refused } of outcomes) {
      const { collection, id, data } = changes.find((change) => change.entry === entry);
      if (collection !== measurements.name) continue;
      this.unanswered.delete(data?.note);
      const key = `${deviceId}/${entry}`;
      if (stamp !== (this.firstStamps.get(key) ?? stamp)) this.restamped.push(key);
      this.firstStamps.set(key, stamp);
      if (!refused) this.accepted.push({ row: `${accountId}/${id}`, stamp, deviceId, note: data?.note });
    }
  }

  restored(backup, devices, now: number): void {
    this.accepted = recordsOf(backup);
    this.firstStamps.clear();
    this.held = devices.flatMap(({ disks }) =>
      [...disks].flatMap(([accountId, { database }]) =>
        database
          .prepare('select id, stamp from rows where collection = ? and id not in (select id from queue)')
          .all(measurements.name)
          .map(({ id, stamp }) => ({ database, id, row: `${accountId}/${id}`, stamp: Math.min(stamp, now) })),
      ),
    );
  }

  /** A device cannot offer a row that it has wiped, or overwritten with an edit that the server refuses. */
  noLongerHeld(database, id?: string): void {
    this.held = this.held.filter((one) => one.database !== database || (id !== undefined && one.id !== id));
  }

  expectKeptIn(snapshot): void {
    expect(this.restamped, 'a repeat gets its first outcome').toEqual([]);
    const stored = new Map(recordsOf(snapshot).map((record) => [record.row, record]));
    for (const { row, note } of stored.values())
      if (note) expect(note.split('/')[0], 'no row crosses accounts').toBe(row.split('/')[0]);
    expect([...this.unanswered], 'every saved edit reaches the server').toEqual([]);
    for (const [row, edits] of Map.groupBy(this.accepted, (edit) => edit.row)) {
      const newest = edits.toSorted(compare).at(-1);
      expect(
        edits.filter((edit) => compare(edit, newest) === 0),
        'the newest accepted edit is there',
      ).toContainEqual(stored.get(row));
    }
    for (const { row, stamp } of this.held)
      expect(
        stored.get(row)?.stamp ?? -1,
        'a restore loses nothing that a device held',
      ).toBeGreaterThanOrEqual(stamp);
  }
}
