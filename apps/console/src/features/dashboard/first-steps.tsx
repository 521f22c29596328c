import { getCampusSettings } from '@campus/contract/campus';
import { listCatalogue } from '@campus/contract/coupons';
import { listLessons } from '@campus/contract/lessons';
import { listMissions } from '@campus/contract/missions';
import { listStaff } from '@campus/contract/staff';
import { NavLink, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Circle, CircleCheck } from 'lucide';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { api, useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Icon, Panel } from '@/ui';

const isLive = ({ status }: { status: string }): boolean => status !== 'draft';

/** What a new campus still needs. It goes once all of it is done. */
export function FirstSteps({ isAdmin }: { isAdmin: boolean }): ReactElement | null {
  const staff = useQuery({ queryKey: [listStaff.path], queryFn: () => api(listStaff), enabled: isAdmin });
  const steps: [path: string, label: string, isDone: boolean | undefined][] = [
    [
      '/settings',
      t('Name the campus and add its contacts', '캠퍼스 이름과 연락처 입력하기'),
      useRoute(getCampusSettings).data?.contacts.some(Boolean),
    ],
    ['/lessons', t('Publish a lesson', '학습 게시하기'), useRoute(listLessons).data?.lessons.some(isLive)],
    [
      '/missions',
      t('Publish a mission', '미션 게시하기'),
      useRoute(listMissions).data?.missions.some(isLive),
    ],
    [
      '/coupons',
      t('Add a store and publish a coupon', '매장을 추가하고 쿠폰 게시하기'),
      useRoute(listCatalogue).data?.coupons.some(isLive),
    ],
  ];
  if (isAdmin)
    steps.push([
      '/staff',
      t('Add a clerk', '매장 직원 추가하기'),
      staff.data?.staff.some(({ role }) => role === 'clerk'),
    ]);
  if (steps.some(([, , isDone]) => isDone === undefined) || steps.every(([, , isDone]) => isDone))
    return null;
  return (
    <Panel title={t('Before the term starts', '학기 시작 전에')}>
      <Stack gap={0} mx="-sm">
        {steps.map(([path, label, isDone]) => (
          <NavLink
            key={path}
            component={Link}
            to={path}
            label={label}
            c={isDone ? 'dimmed' : 'var(--action)'}
            fw={isDone ? 400 : 600}
            leftSection={<Icon of={isDone ? CircleCheck : Circle} />}
            description={isDone && t('Finished', '완료')}
          />
        ))}
      </Stack>
    </Panel>
  );
}
