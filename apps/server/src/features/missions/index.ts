import {
  checkIn,
  formTeam,
  getTeams,
  joinMission,
  joinTeam,
  leaveTeam,
  listMissions,
  saveMission,
  type Teams,
} from '@campus/contract/missions';
import { dayInZone } from '@campus/domain/time';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { audited } from '../staff/index.ts';
import { changeMembers } from '../sync/index.ts';
import { closeDueMissions } from './closing.ts';
import { readMissions, storeMission } from './managing.ts';
import { join, leaveAll, setTodaysTotal } from './taking-part.ts';
import { chooseTeam, readTeams, type TeamChoice } from './teams.ts';

export { closeDueMissions } from './closing.ts';
export { storeMission } from './managing.ts';
export { join, setTodaysTotal } from './taking-part.ts';
export { chooseTeam, readTeams } from './teams.ts';

export const missionsFeature: Feature = {
  name: 'missions',
  jobs: [{ name: 'close-missions', schedule: '* * * * *', run: closeDueMissions }],
  onMemberPurge: leaveAll,
  endpoints(context) {
    const { db, clock, config } = context;
    async function choose(memberId: string, missionId: string, choice: TeamChoice | null): Promise<Teams> {
      await changeMembers(context, [memberId], (changes) => chooseTeam(changes, memberId, missionId, choice));
      return readTeams(db.read, memberId, missionId);
    }
    return [
      endpoint(joinMission, ({ params, caller }) =>
        changeMembers(context, [caller.id], (changes) => join(changes, caller.id, params.id)).then(
          () => ({}),
        ),
      ),
      endpoint(checkIn, ({ params, body, caller }) =>
        changeMembers(context, [caller.id], (changes) =>
          setTodaysTotal(changes, caller.id, params.id, body),
        ).then(() => ({})),
      ),
      endpoint(getTeams, ({ params, caller }) => readTeams(db.read, caller.id, params.id)),
      endpoint(formTeam, ({ params, body, caller }) => choose(caller.id, params.id, body)),
      endpoint(joinTeam, ({ params, body, caller }) => choose(caller.id, params.id, body)),
      endpoint(leaveTeam, ({ params, caller }) => choose(caller.id, params.id, null)),
      endpoint(listMissions, async () => ({
        today: dayInZone(clock.now(), config.CAMPUS_TIME_ZONE),
        missions: await readMissions(db.read),
      })),
      endpoint(saveMission, ({ params: { id }, body, caller }) => {
        const detail = `${body.mission.title.en || body.mission.title.ko}, ${body.mission.maxPoints} points, ${body.status}`;
        return audited(context, caller, { action: 'mission.save', subject: id, detail }, (tx) =>
          storeMission(context, tx, { id, ...body }),
        );
      }),
    ];
  },
};
