import { missionSchema } from '@campus/domain/missions';
import * as z from 'zod';
import { publishStatusSchema } from '../publishing/index.ts';
import { defineRoute, emptyReply, idParams } from '../route.ts';

const managedMissionSchema = z.object({
  id: z.string(),
  mission: missionSchema,
  status: publishStatusSchema,
  /** Someone has joined, so dates, target, unit and points are fixed. */
  locked: z.boolean(),
  paid: z.boolean(),
  /** Absent for a group too small to report on. */
  participants: z.int().optional(),
});
export type ManagedMission = z.infer<typeof managedMissionSchema>;

export const listMissions = defineRoute({
  method: 'GET',
  path: '/api/console/missions',
  summary: 'Every mission, latest start first',
  access: 'operator',
  response: z.object({ today: z.string(), missions: z.array(managedMissionSchema) }),
});

export const saveMission = defineRoute({
  method: 'PUT',
  path: '/api/console/missions/:id',
  summary: 'Create or change a mission under an id that the caller chooses',
  access: 'operator',
  params: idParams,
  body: z.object({ mission: missionSchema, status: publishStatusSchema }),
  response: emptyReply,
});
