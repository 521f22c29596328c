import { ApiError, type RouteReply, type RouteRequest } from '@campus/contract';
import { lessonCompletions, type completeLesson } from '@campus/contract/lessons';
import type { AuthoredLesson } from '@campus/domain/lessons';
import { notFound } from '../../platform/http/errors.ts';
import { postPoints } from '../points/index.ts';
import { readMemberRow, type MemberChanges } from '../sync/index.ts';

export async function answerLesson(
  changes: MemberChanges,
  memberId: string,
  lessonId: string,
  { answerIndex, reflection }: RouteRequest<typeof completeLesson>['body'],
): Promise<RouteReply<typeof completeLesson>> {
  const earlier = await readMemberRow(changes.tx, memberId, lessonCompletions, lessonId);
  if (earlier) return { completed: true, points: earlier.points };
  const { definition } = await changes.tx
    .selectFrom('lessons')
    .select('definition')
    .where((lesson) => lesson.and({ id: lessonId, status: 'published' }))
    .executeTakeFirstOrThrow(() => notFound('lesson'));
  const { activity, points, title } = JSON.parse(definition) as AuthoredLesson;

  if (activity.type === 'quiz' ? answerIndex === undefined : !reflection) {
    throw new ApiError(400, 'answer_needed', 'Answer the question to complete the lesson.');
  }
  if (activity.type === 'quiz' && answerIndex !== activity.answerIndex)
    return { completed: false, explanation: activity.explanation };

  await postPoints(changes, [{ memberId, reason: 'lesson', refId: lessonId, delta: points, label: title }]);
  changes.put(memberId, lessonCompletions, lessonId, {
    completedAt: changes.now,
    points,
    ...(activity.type === 'reflect' && { reflection }),
  });
  return { completed: true, points };
}
