import { instantSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute } from '../route.ts';

const contactSchema = z.object({
  kind: z.enum(['emergency', 'clinic', 'support']),
  name: z.string().trim().min(1).max(120),
  phone: z
    .string()
    .trim()
    .regex(/^\+?[\d ().-]{2,30}$/)
    .optional(),
  url: z
    .url({ protocol: /^https$/ })
    .max(500)
    .optional(),
  hours: z.string().trim().max(120).optional(),
});
export type Contact = z.infer<typeof contactSchema>;

const campusSettingsSchema = z.object({
  name: z.string().trim().min(1).max(120),
  timeZone: z.string(),
  contacts: z.array(contactSchema).max(20),
  maxOpenCoupons: z.int().min(1).max(100),
});
export type CampusSettings = z.infer<typeof campusSettingsSchema>;

export const CAMPUS_SETTINGS_ID = 'settings';
export const campusSettings = defineCollection({
  name: 'campus',
  kind: 'published',
  schema: campusSettingsSchema,
});

export const getCampus = defineRoute({
  method: 'GET',
  path: '/api/campus',
  summary: 'What a client needs to know before sign-in',
  access: 'public',
  response: z.object({
    name: z.string(),
    allowedDomains: z.array(z.string()),
    timeZone: z.string(),
    demo: z.boolean(),
    singleSignOn: z.boolean(),
    hasAi: z.boolean(),
    serverTime: instantSchema,
  }),
});

export const getHealth = defineRoute({
  method: 'GET',
  path: '/healthz',
  summary: 'Whether the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

export const getCampusSettings = defineRoute({
  method: 'GET',
  path: '/api/console/settings',
  summary: "The campus's name, contacts and limits",
  access: 'operator',
  response: campusSettingsSchema,
});

export const changeCampusSettings = defineRoute({
  method: 'PUT',
  path: '/api/console/settings',
  summary: "Change the campus's name, contacts and limits",
  access: 'operator',
  body: campusSettingsSchema.omit({ timeZone: true }),
  response: z.object({}),
});
