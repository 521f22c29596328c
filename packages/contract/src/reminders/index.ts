import { reminderSettingsSchema } from '@campus/domain/reminders';
import { defineCollection } from '../collection.ts';

export const reminderSettings = defineCollection({
  name: 'reminderSettings',
  kind: 'device',
  schema: reminderSettingsSchema,
});
