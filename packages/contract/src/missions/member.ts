import { missionLimits, missionSchema } from '@campus/domain/missions';
import { dayNumber, instantSchema, isoDateSchema } from '@campus/domain/time';
import * as z from 'zod';
import { defineCollection } from '../collection.ts';
import { defineRoute, emptyReply, idParams } from '../route.ts';

export const missions = defineCollection({
  name: 'missions',
  kind: 'published',
  schema: missionSchema,
  sort: (mission) => dayNumber(mission.startDate),
});

/** Under the mission's id, apart from its text because it changes all day. */
export const missionProgress = defineCollection({
  name: 'missionProgress',
  kind: 'published',
  schema: z.object({
    participants: z.int(),
    /** All participants' days that met the target. Absent while so few take part that it would show one person's. */
    daysMet: z.int().optional(),
    paid: z.boolean(),
  }),
});

/** Under the mission's id. The payout is the ledger's entry with that reference. */
export const participations = defineCollection({
  name: 'participations',
  kind: 'server',
  schema: z.object({ joinedAt: instantSchema, checkIns: z.record(z.string(), z.int()) }),
});

export const joinMission = defineRoute({
  method: 'POST',
  path: '/api/missions/:id/join',
  summary: 'Join a mission. Joining again changes nothing',
  access: 'member',
  params: idParams,
  response: emptyReply,
});

export const checkIn = defineRoute({
  method: 'PUT',
  path: '/api/missions/:id/check-in',
  summary: "Set today's total. The day is named so that a retry after midnight cannot count for the next one",
  access: 'member',
  params: idParams,
  body: z.object({ day: isoDateSchema, total: z.int().min(0).max(missionLimits.dailyTarget) }),
  response: emptyReply,
});
