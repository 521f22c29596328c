import { getStaffSelf } from '@campus/contract/staff';
import { AppShell, Burger, Group, NavLink, Text } from '@mantine/core';
import { lazy, Suspense, useState, type ComponentType, type ReactElement } from 'react';
import { BrowserRouter, Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { loadCouponsPage, loadStatementsPage } from '@/features/coupons';
import { loadAuditPage, loadStaffPage, SecondFactor, SignedIn, SignOutButton } from '@/features/staff';
import { t } from '@/platform/i18n';
import { LanguageSwitch } from '@/ui';

const page = (
  path: string,
  label: string,
  load: () => Promise<{ default: ComponentType }>,
  forAdmins = false,
) => ({ path, label, Content: lazy(load), forAdmins });

const pages = [
  page('/', t('Dashboard', '대시보드'), () => import('@/features/dashboard')),
  page('/missions', t('Missions', '미션'), () => import('@/features/missions')),
  page('/lessons', t('Lessons', '학습'), () => import('@/features/lessons')),
  page('/coupons', t('Stores and coupons', '매장과 쿠폰'), loadCouponsPage),
  page('/statements', t('Statements', '정산'), loadStatementsPage),
  page('/foods', t('Foods', '음식'), () => import('@/features/foods')),
  page('/adjustments', t('Adjust points', '포인트 조정'), () => import('@/features/adjustments')),
  page('/deletions', t('Deletions', '삭제 요청'), () => import('@/features/deletion')),
  page('/settings', t('Campus settings', '캠퍼스 설정'), () => import('@/features/campus')),
  page('/ranges', t('Reference ranges', '참고 범위'), () => import('@/features/checkups')),
  page('/staff', t('Staff', '담당자'), loadStaffPage, true),
  page('/audit', t('Audit log', '감사 기록'), loadAuditPage, true),
  page('/status', t('System status', '시스템 상태'), () => import('@/features/operations'), true),
];

function Shell({ email, isAdmin }: { email: string; isAdmin: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { pathname } = useLocation();
  const allowed = pages.filter(({ forAdmins }) => isAdmin || !forAdmins);
  return (
    <AppShell
      padding="lg"
      header={{ height: 56 }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger
            hiddenFrom="sm"
            size="sm"
            aria-label={t('Menu', '메뉴')}
            opened={isOpen}
            onClick={() => setIsOpen(!isOpen)}
          />
          <Text fw={600} fz="lg" c="var(--action)" mr="auto">
            Campus Health
          </Text>
          <Text c="dimmed" size="sm" visibleFrom="sm">
            {email}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        {allowed.map(({ path, label }) => (
          <NavLink
            key={path}
            component={Link}
            to={path}
            label={label}
            active={pathname === path}
            onClick={() => setIsOpen(false)}
            style={{ borderRadius: 8, flexShrink: 0 }}
          />
        ))}
        <Group mt="auto" gap={0}>
          <LanguageSwitch />
          <SignOutButton page="console" />
        </Group>
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense>
          <Routes>
            {allowed.map(({ path, Content }) => (
              <Route key={path} path={path} element={<Content />} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}

export const Console = (): ReactElement => (
  <SignedIn page="console" route={getStaffSelf}>
    {(self) => (
      <SecondFactor {...self}>
        <BrowserRouter basename="/console">
          <Shell email={self.email} isAdmin={self.role === 'admin'} />
        </BrowserRouter>
      </SecondFactor>
    )}
  </SignedIn>
);
