import * as z from 'zod';
import { defineRoute } from '../route.ts';

export const SMALLEST_REPORTED_GROUP = 10;

/** Null where fewer than ten members, but some, lie behind the figure. */
const figure = z.number().nullable();

export const getDashboard = defineRoute({
  method: 'GET',
  path: '/api/console/dashboard',
  summary: "The programme's totals, and its last 30 days",
  access: 'operator',
  query: z.object({ fresh: z.literal('yes').optional() }),
  response: z.object({
    countedAt: z.int(),
    /** Newer figures are being counted: ask with `fresh` to wait for them. */
    isRecounting: z.boolean(),
    members: figure,
    activeThisWeek: figure,
    outstanding: figure,
    days: z.array(
      z.object({ day: z.string(), recording: figure, lessons: figure, issued: figure, spent: figure }),
    ),
  }),
});
