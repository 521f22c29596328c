import { saveMission, type ManagedMission } from '@campus/contract/missions';
import { missionDays, type Mission } from '@campus/domain/missions';
import { Checkbox, Text, TextInput } from '@mantine/core';
import { type ReactElement } from 'react';
import { api } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { Bilingual, Choice, Editor, Fields, NumberField, Panel } from '@/ui';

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
  <Panel title={said(mission.title) || t('Title', '제목')}>
    <Text style={{ whiteSpace: 'pre-wrap' }}>{said(mission.description)}</Text>
    <Text>
      {t(
        `${mission.dailyTarget || 0} ${said(mission.unit)} a day`,
        `하루 ${mission.dailyTarget || 0} ${said(mission.unit)}`,
      )}
    </Text>
    <Text c="dimmed">
      {t(
        `${missionDays(mission) || 0} days, up to ${mission.maxPoints || 0} points by the share of days met`,
        `${missionDays(mission) || 0}일, 달성한 날의 비율만큼 최대 ${mission.maxPoints || 0} 포인트`,
      )}
    </Text>
  </Panel>
);

export const MissionEditor = ({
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
          <NumberField
            label={t('Daily target', '하루 목표')}
            disabled={locked}
            {...form.getInputProps('mission.dailyTarget')}
          />
          <NumberField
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
      </>
    )}
  </Editor>
);
