import * as z from 'zod';
import { defineRoute, idParams } from '../route.ts';

export const TEAM_NAME_LENGTH = 30;
const name = z.string().trim().min(1).max(TEAM_NAME_LENGTH);

const standingSchema = z.object({ rank: z.int(), percent: z.int() });

const teamsSchema = z.object({
  own: z
    .object({
      name: z.string(),
      code: z.string(),
      nicknames: z.array(z.string()),
      standing: standingSchema.optional(),
    })
    .optional(),
  ranking: z.array(standingSchema.extend({ name: z.string(), size: z.int() })),
});
export type Teams = z.infer<typeof teamsSchema>;

const teamRoute = { access: 'member', params: idParams, response: teamsSchema } as const;

export const getTeams = defineRoute({
  ...teamRoute,
  method: 'GET',
  path: '/api/missions/:id/teams',
  summary: "The caller's team and the leading teams",
});

export const formTeam = defineRoute({
  ...teamRoute,
  method: 'POST',
  path: '/api/missions/:id/teams',
  summary: 'Form a team and join it',
  body: z.object({ name, nickname: name }),
});

export const joinTeam = defineRoute({
  ...teamRoute,
  method: 'PUT',
  path: '/api/missions/:id/team',
  summary: 'Join a team by its code',
  body: z.object({ code: z.string().max(40), nickname: name }),
});

export const leaveTeam = defineRoute({
  ...teamRoute,
  method: 'DELETE',
  path: '/api/missions/:id/team',
  summary: 'Leave the team and stay in the mission',
});
