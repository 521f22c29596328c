import '@mantine/charts/styles.css';
import { SMALLEST_REPORTED_GROUP } from '@campus/contract/dashboard';
import { listMissions } from '@campus/contract/missions';
import { BarChart } from '@mantine/charts';
import { Paper, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useRoute } from '@/platform/api';
import { formatNumber, said, t } from '@/platform/i18n';
import { DataTable, figureCell, Loaded, Page, Panel, type Cell } from '@/ui';
import { CountedAt, useDashboard, type Dashboard } from './count';
import { FirstSteps } from './first-steps';

const shown = (figure: number | null): string =>
  figure === null ? t('Hidden', '비공개') : formatNumber(figure);

const cellOf = (figure: number | null): Cell => figure ?? figureCell(0, shown(figure));

const plots = {
  recording: t('Members who logged a record', '기록을 남긴 구성원'),
  lessons: t('Lessons completed', '완료된 학습'),
  issued: t('Points issued', '지급한 포인트'),
  spent: t('Points spent, less refunds', '사용한 포인트(환불 제외)'),
};

/** A missing bar would otherwise read as zero. */
function HiddenDays({ figures }: { figures: (number | null)[] }): ReactElement | null {
  const hidden = figures.filter((figure) => figure === null).length;
  if (hidden === 0 || !figures.some(Boolean)) return null;
  return (
    <Text c="dimmed" size="sm">
      {t(
        `Hidden on ${hidden} of ${figures.length} days.`,
        `${figures.length}일 중 ${hidden}일은 비공개예요.`,
      )}
    </Text>
  );
}

const Figures = ({ members, activeThisWeek, outstanding, days }: Dashboard): ReactElement => (
  <>
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      {Object.entries({
        [t('Members', '구성원')]: members,
        [t('Active in the last 7 days', '최근 7일 활동')]: activeThisWeek,
        [t('Points outstanding', '미사용 포인트')]: outstanding,
      }).map(([label, figure]) => (
        <Paper key={label} p="md" radius="lg">
          <Text c="dimmed" size="sm">
            {label}
          </Text>
          <Text fz="h1" fw={600}>
            {shown(figure)}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      {Object.entries(plots).map(([name, label]) => (
        <Panel key={name} title={label}>
          {days.some((day) => day[name as keyof typeof plots]) ? (
            <BarChart
              h={180}
              style={{ overflowX: 'clip' }}
              strokeDasharray="0"
              gridColor="var(--line)"
              textColor="var(--muted)"
              valueFormatter={formatNumber}
              yAxisProps={{ tickCount: 3, width: 52, allowDecimals: false }}
              data={days}
              dataKey="day"
              series={[{ name, label, color: 'var(--action)' }]}
              tickLine="none"
              xAxisProps={{ tickFormatter: (day: string) => day.slice(5), minTickGap: 24 }}
              barChartProps={{ title: label }}
            />
          ) : (
            <Text c="dimmed">
              {t(
                `Shown once ${SMALLEST_REPORTED_GROUP} members take part in a day.`,
                `하루에 ${SMALLEST_REPORTED_GROUP}명 이상 참여하면 표시돼요.`,
              )}
            </Text>
          )}
          <HiddenDays figures={days.map((day) => day[name as keyof typeof plots])} />
        </Panel>
      ))}
    </SimpleGrid>
  </>
);

export default function DashboardPage({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const dashboard = useDashboard();
  const open =
    useRoute(listMissions).data?.missions.filter(({ status, paid }) => status === 'published' && !paid) ?? [];
  const few = SMALLEST_REPORTED_GROUP;
  return (
    <Page
      title={t('Dashboard', '대시보드')}
      about={t(
        `The last 30 days. A figure about fewer than ${few} members is hidden.`,
        `최근 30일이에요. ${few}명 미만에 관한 수치는 표시하지 않아요.`,
      )}
    >
      <Loaded query={dashboard}>
        {(data) => (
          <>
            <FirstSteps isAdmin={isAdmin} />
            <CountedAt instant={data.countedAt} query={dashboard} />
            <Figures {...data} />
            <DataTable
              title={t('Open missions', '진행 중이거나 예정된 미션')}
              rows={open}
              empty={t('None. Publish one under Missions.', '없어요. 미션에서 게시해 보세요.')}
              columns={{
                [t('Mission', '미션')]: ({ mission }) => said(mission.title),
                [t('Participants', '참여자')]: ({ participants }) =>
                  participants ?? figureCell(0, `< ${few}`),
                [t('Most points, with these', '현재 참여자 기준 최대 포인트')]: ({
                  mission,
                  participants = few - 1,
                }) => mission.maxPoints * participants,
                [t('Most points, if all join', '전원 참여 시 최대 포인트')]: ({ mission }) =>
                  mission.maxPoints * (data.members ?? few - 1),
              }}
            />
            <details>
              <summary>{t('The plots as a table', '그래프를 표로 보기')}</summary>
              <DataTable
                rows={data.days}
                columns={{
                  [t('Day', '날짜')]: ({ day }) => day,
                  ...Object.fromEntries(
                    Object.entries(plots).map(([name, label]) => [
                      label,
                      (day: Dashboard['days'][number]) => cellOf(day[name as keyof typeof plots]),
                    ]),
                  ),
                }}
              />
            </details>
          </>
        )}
      </Loaded>
    </Page>
  );
}
