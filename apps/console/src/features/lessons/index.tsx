import { addStarterLessons, listLessons, saveLesson, type ManagedLesson } from '@campus/contract/lessons';
import { interestNames } from '@campus/domain/accounts';
import type { AuthoredLesson } from '@campus/domain/lessons';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId, showFailure, useChange, useRoute } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { DataTable, Failure, Loaded, noText, Page, Panel, RowButton, statusCell } from '@/ui';
import { LessonEditor } from './lesson-editor';

const blank: AuthoredLesson = {
  title: noText,
  body: noText,
  interestGroups: [],
  points: 10,
  activity: { type: 'reflect', question: noText },
};

export default function LessonsPage(): ReactElement {
  const query = useRoute(listLessons);
  const [editing, setEditing] = useState<ManagedLesson>();
  const publishing = useChange(
    ({ id, lesson }: ManagedLesson) =>
      api(saveLesson, { params: { id }, body: { lesson, status: 'published' } }),
    t('Published', '게시했어요'),
  );
  const adding = useChange((status: 'draft' | 'published') => api(addStarterLessons, { body: { status } }));
  return (
    <Page
      title={t('Lessons', '학습')}
      actions={
        query.data && (
          <Button
            variant={query.data.starterLeft ? 'default' : 'filled'}
            onClick={() => setEditing({ id: newId(), lesson: blank, status: 'draft' })}
          >
            {t('New lesson', '새 학습')}
          </Button>
        )
      }
    >
      <Loaded query={query}>
        {({ lessons, starterLeft }) => (
          <>
            {starterLeft > 0 && (
              <Panel title={t('Starter library', '기본 학습 모음')}>
                <Text>
                  {t(
                    `${starterLeft} lessons in English and Korean. No clinician has reviewed them, so have your health centre read them.`,
                    `영어와 한국어로 된 학습 ${starterLeft}개예요. 의료진의 검토를 거치지 않았으니 보건소에서 읽어 보게 해 주세요.`,
                  )}
                </Text>
                <Group>
                  <Button loading={adding.isPending} onClick={() => adding.mutate('published')}>
                    {t('Publish them', '모두 게시')}
                  </Button>
                  <Button
                    variant="default"
                    disabled={adding.isPending}
                    onClick={() => adding.mutate('draft')}
                  >
                    {t('Add as drafts', '초안으로 추가')}
                  </Button>
                </Group>
                <Failure error={adding.error} />
              </Panel>
            )}
            <DataTable
              rows={lessons}
              empty={t(
                'No lessons yet. Add the starter library, or write your own.',
                '아직 학습이 없어요. 기본 학습을 추가하거나 직접 써 보세요.',
              )}
              columns={{
                [t('Title', '제목')]: ({ lesson }) => said(lesson.title),
                [t('Groups', '관심 분야')]: ({ lesson }) =>
                  lesson.interestGroups.map((group) => said(interestNames[group])).join(', '),
                [t('Points', '포인트')]: ({ lesson }) => lesson.points,
                [t('Status', '상태')]: ({ status }) => statusCell(status),
              }}
              actions={(row) => (
                <>
                  {row.status === 'draft' && (
                    <RowButton
                      label={t('Publish', '게시')}
                      onClick={() => publishing.mutate(row, { onError: showFailure })}
                    />
                  )}
                  <RowButton onClick={() => setEditing(row)} />
                </>
              )}
            />
          </>
        )}
      </Loaded>
      {editing && <LessonEditor editing={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
