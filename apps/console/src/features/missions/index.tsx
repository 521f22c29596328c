import { listMissions, type ManagedMission } from '@campus/contract/missions';
import {
  missionFromTemplate,
  missionTemplates,
  type MissionTemplate,
} from '@campus/domain/mission-templates';
import { missionPhase } from '@campus/domain/missions';
import { Button, Menu } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { newId, useRoute } from '@/platform/api';
import { formatDays, said, t } from '@/platform/i18n';
import { badgeCell, DataTable, figureCell, Loaded, noText, Page, RowButton, statusCell } from '@/ui';
import { MissionEditor } from './mission-editor';

const blank: MissionTemplate = {
  title: noText,
  description: noText,
  unit: noText,
  days: 14,
  dailyTarget: 1,
  maxPoints: 100,
  teamsAllowed: false,
};
const phases = {
  upcoming: badgeCell(t('Upcoming', '예정')),
  active: badgeCell(t('Running', '진행 중'), 'good'),
  closed: badgeCell(t('Closed', '종료')),
};

export default function MissionsPage(): ReactElement {
  const query = useRoute(listMissions);
  const [editing, setEditing] = useState<ManagedMission>();
  const begin = (template: MissionTemplate): void =>
    query.data &&
    setEditing({
      id: newId(),
      mission: missionFromTemplate(template, query.data.today),
      status: 'draft',
      locked: false,
      paid: false,
    });
  const actions = query.data && (
    <>
      <Menu withinPortal={false} withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <Button variant="default">{t('From a template', '템플릿에서 시작')}</Button>
        </Menu.Target>
        <Menu.Dropdown>
          {Object.entries(missionTemplates).map(([key, template]) => (
            <Menu.Item key={key} onClick={() => begin(template)}>
              {said(template.title)}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      <Button onClick={() => begin(blank)}>{t('New mission', '새 미션')}</Button>
    </>
  );
  return (
    <Page title={t('Missions', '미션')} actions={actions}>
      <Loaded query={query}>
        {({ missions, today }) => (
          <DataTable
            rows={missions}
            empty={t(
              'No missions yet. A template is the quickest start.',
              '아직 미션이 없어요. 템플릿으로 빠르게 시작해 보세요.',
            )}
            columns={{
              [t('Title', '제목')]: ({ mission }) => said(mission.title),
              [t('Period', '기간')]: ({ mission }) => ({
                value: mission.startDate,
                show: () => formatDays(mission.startDate, mission.endDate),
              }),
              [t('Most points', '최대 포인트')]: ({ mission }) => mission.maxPoints,
              [t('Participants', '참여자')]: ({ participants }) => participants ?? figureCell(0, '< 10'),
              [t('Status', '상태')]: ({ status, mission }) =>
                status === 'published' ? phases[missionPhase(mission, today)] : statusCell(status),
            }}
            actions={(row) => <RowButton onClick={() => setEditing(row)} />}
          />
        )}
      </Loaded>
      {editing && <MissionEditor editing={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
