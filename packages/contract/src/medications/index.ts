import { scheduleSchema } from '@campus/domain/medications';
import { defineCollection } from '../collection.ts';

export const schedules = defineCollection({ name: 'schedules', kind: 'device', schema: scheduleSchema });
