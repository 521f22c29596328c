import { listMissions, saveMission, type ManagedMission } from '@campus/contract/missions';
import {
  missionFromTemplate,
  missionTemplates,
  type MissionTemplate,
} from '@campus/domain/mission-templates';
import { missionDays, missionPhase, type Mission } from '@campus/domain/missions';
import { Button, Checkbox, Menu, NumberInput, Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId, useRoute } from '@/platform/api';
import { formatNumber, said, t } from '@/platform/i18n';
import {
  Bilingual,
  Choice,
  DataTable,
  Editor,
  Fields,
  Loaded,
  noText,
  Page,
  Panel,
  RowButton,
  StatusField,
  statusNames,
} from '@/ui';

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
  upcoming: t('upcoming', '예정'),
  active: t('running', '진행 중'),
  closed: t('closed', '종료'),
};
const recordTypes = {
  '': t('Nothing', '사용 안 함'),
  activity: t('Minutes of activity', '활동 시간(분)'),
  bp: t('Number of pressure readings', '혈압 측정 횟수'),
  glucose: t('Number of sugar readings', '혈당 측정 횟수'),
  diet: t('Number of meals logged', '식사 기록 횟수'),
  medication: t('Number of doses taken', '복약 횟수'),
  weight: t('Number of weighings', '체중 측정 횟수'),
};

const Preview = ({ mission }: { mission: Mission }): ReactElement => (
  <Panel title={said(mission.title)}>
    <Text style={{ whiteSpace: 'pre-wrap' }}>{said(mission.description)}</Text>
    <Text>
      {t(
        `${mission.dailyTarget} ${said(mission.unit)} a day`,
        `하루 ${mission.dailyTarget} ${said(mission.unit)}`,
      )}
    </Text>
    <Text c="dimmed">
      {t(
        `${missionDays(mission) || 0} days, up to ${mission.maxPoints} points by the share of days met`,
        `${missionDays(mission) || 0}일, 달성한 날의 비율만큼 최대 ${mission.maxPoints} 포인트`,
      )}
    </Text>
  </Panel>
);

const MissionEditor = ({
  editing: { id, mission, status, locked },
  onClose,
}: {
  editing: ManagedMission;
  onClose: () => void;
}): ReactElement => (
  <Editor
    title={t('Mission', '미션')}
    initial={{ mission, status }}
    schema={saveMission.body}
    save={(body) => api(saveMission, { params: { id }, body })}
    preview={(values) => <Preview {...values} />}
    onClose={onClose}
  >
    {(form) => (
      <>
        <Bilingual label={t('Title', '제목')} {...form.getInputProps('mission.title')} />
        <Bilingual long label={t('Description', '설명')} {...form.getInputProps('mission.description')} />
        <Text c="dimmed" size="sm">
          {t(
            'Dates, target, unit and points lock when the first member joins. Missions are for habits, never for losing weight.',
            '첫 참여자가 생기면 기간, 목표, 단위, 포인트는 바꿀 수 없어요. 미션은 습관을 위한 것이며 체중 감량을 목표로 하지 않아요.',
          )}
        </Text>
        <Fields>
          <TextInput
            type="date"
            label={t('First day', '시작일')}
            disabled={locked}
            {...form.getInputProps('mission.startDate')}
          />
          <TextInput
            type="date"
            label={t('Last day', '종료일')}
            disabled={locked}
            {...form.getInputProps('mission.endDate')}
          />
          <NumberInput
            hideControls
            label={t('Daily target', '하루 목표')}
            disabled={locked}
            {...form.getInputProps('mission.dailyTarget')}
          />
          <NumberInput
            hideControls
            label={t('Most points', '최대 포인트')}
            disabled={locked}
            {...form.getInputProps('mission.maxPoints')}
          />
        </Fields>
        <Bilingual label={t('Unit', '단위')} disabled={locked} {...form.getInputProps('mission.unit')} />
        <Choice
          label={t('Prefill check-ins from', '체크인에 미리 채울 기록')}
          options={recordTypes}
          value={form.values.mission.recordType ?? ''}
          onChange={(event) =>
            form.setFieldValue(
              'mission.recordType',
              (event.target.value || undefined) as Mission['recordType'],
            )
          }
        />
        <Checkbox
          label={t('Allow teams', '팀 허용')}
          {...form.getInputProps('mission.teamsAllowed', { type: 'checkbox' })}
        />
        <StatusField {...form.getInputProps('status')} />
      </>
    )}
  </Editor>
);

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
      <Menu>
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
              [t('Period', '기간')]: ({ mission }) => `${mission.startDate} – ${mission.endDate}`,
              [t('Most points', '최대 포인트')]: ({ mission }) => formatNumber(mission.maxPoints),
              [t('Participants', '참여자')]: ({ participants }) =>
                participants === undefined ? '< 10' : formatNumber(participants),
              [t('Status', '상태')]: ({ status, mission }) =>
                [statusNames[status], status === 'published' && phases[missionPhase(mission, today)]]
                  .filter(Boolean)
                  .join(', '),
            }}
            actions={(row) => <RowButton onClick={() => setEditing(row)} />}
          />
        )}
      </Loaded>
      {editing && <MissionEditor editing={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
