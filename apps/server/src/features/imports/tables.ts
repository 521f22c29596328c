export {};

declare module '../../platform/database/tables.ts' {
  interface Tables {
    /** What a file held, kept so that its import can be undone and done again. The file itself is not kept. */
    imports: {
      id: string;
      member_id: string;
      summary: string;
      created_at: number;
      confirmed_at: number | null;
    };
    import_parts: { import_id: string; part: number; collection: string; content: string; applied: number };
  }
}
