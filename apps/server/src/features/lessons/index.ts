import { addStarterLessons, completeLesson, listLessons, saveLesson } from '@campus/contract/lessons';
import type { Feature } from '../../platform/context.ts';
import { endpoint } from '../../platform/http/endpoint.ts';
import { audited } from '../staff/index.ts';
import { changeMembers } from '../sync/index.ts';
import { answerLesson } from './completing.ts';
import { imageEndpoints } from './images.ts';
import { missingStarterLessons, readLessons, storeLesson, storeStarterLessons } from './managing.ts';

export { answerLesson } from './completing.ts';
export { readLessons, storeStarterLessons } from './managing.ts';

export const lessonsFeature: Feature = {
  name: 'lessons',
  endpoints: (context) => [
    ...imageEndpoints(context),
    endpoint(completeLesson, ({ params, body, caller }) =>
      changeMembers(context, [caller.id], (changes) => answerLesson(changes, caller.id, params.id, body)),
    ),
    endpoint(listLessons, async () => ({
      lessons: await readLessons(context.db.read),
      starterLeft: (await missingStarterLessons(context.db.read)).length,
    })),
    endpoint(saveLesson, ({ params: { id }, body, caller }) => {
      const detail = `${body.lesson.title.en || body.lesson.title.ko}, ${body.lesson.points} points, ${body.status}`;
      return audited(context, caller, { action: 'lesson.save', subject: id, detail }, (tx) =>
        storeLesson(context, tx, { id, ...body }),
      );
    }),
    endpoint(addStarterLessons, ({ body: { status }, caller }) =>
      audited(context, caller, { action: 'lessons.add-starter', detail: status }, (tx) =>
        storeStarterLessons(context, tx, status),
      ),
    ),
  ],
};
