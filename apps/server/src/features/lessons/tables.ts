import type { PublishStatus } from '@campus/contract/publishing';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    lessons: { id: string; definition: string; status: PublishStatus; created_at: number };
    /** In the database, so that several servers share them and backups hold them. */
    lesson_images: { id: string; media_type: string; base64: string };
  }
}
