/** SQLite reports a browser's exhausted quota as an I/O error. */
export const isStorageFull = (error: unknown): boolean =>
  error instanceof Error &&
  /disk is full|disk I\/O error|quota|SQLITE_FULL|no space left/i.test(error.message);
