import type { Feature } from '../../platform/context.ts';
import { syncEndpoint } from './exchange.ts';

export { MEMBER_STATE, type MemberChanges, type MemberState } from './member-changes.ts';
export { latestMemberRow, listMemberRows, pagesOfMemberRows, readMemberRow } from './member-rows.ts';
export { changeMembers, changeMembersAsRead, withMembers } from './member-transactions.ts';
export { listPublished, publish, readPublished } from './published.ts';
export { applyPushes, type CreatedRow } from './push.ts';
export { deliverWaitingRows } from './waiting-rows.ts';

export const syncFeature: Feature = { name: 'sync', endpoints: (context) => [syncEndpoint(context)] };
