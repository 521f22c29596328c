/** A backup is this mark, an IV, a gzipped SQLite file under AES-256-GCM, and the tag. */
export const BACKUP_MARK = Buffer.from('campus-health backup 1\n');
export const IV_BYTES = 12;
export const TAG_BYTES = 16;

export interface BackupJob {
  database: string;
  snapshot: string;
  target: string;
  key: Uint8Array;
}
