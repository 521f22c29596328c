import { getStaffSelf } from '@campus/contract/staff';
import { Anchor, AppShell, Button, Group, NavLink, Stack, Text } from '@mantine/core';
import { Menu, X } from 'lucide';
import { useRef, useState, type ReactElement } from 'react';
import { BrowserRouter, Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { SecondFactor, SignedIn, SignOutButton } from '@/features/staff';
import { t } from '@/platform/i18n';
import { Icon, LanguageSwitch } from '@/ui';
import { PageBoundary } from './page-boundary';
import { pagesFor } from './pages';

function Shell({ email, isAdmin }: { email: string; isAdmin: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const main = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const groups = pagesFor(isAdmin);
  const enterPage = (): void => {
    setIsOpen(false);
    main.current?.focus({ preventScroll: true });
    scrollTo(0, 0);
  };
  return (
    <AppShell
      padding={{ base: 'md', sm: 'lg' }}
      transitionDuration={0}
      header={{ height: 56 }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !isOpen } }}
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="xs" wrap="nowrap">
          <Anchor component="button" className="skip-link" onClick={enterPage}>
            {t('Skip to the page', '본문으로 건너뛰기')}
          </Anchor>
          <Button
            hiddenFrom="sm"
            variant="subtle"
            px="sm"
            ml="-sm"
            aria-label={t('Menu', '메뉴')}
            aria-expanded={isOpen}
            onClick={() => setIsOpen(!isOpen)}
          >
            <Icon of={isOpen ? X : Menu} size={20} />
          </Button>
          <Text fw={600} fz="min(1.125rem, 8vw)" c="var(--action)" mr="auto">
            Campus Health
          </Text>
          <Text c="dimmed" size="sm" visibleFrom="sm">
            {email}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" visibleFrom={isOpen ? undefined : 'sm'} style={{ overflowY: 'auto' }}>
        {groups.map((group, index) => (
          <Stack key={index} gap={0} pb={6} mb={6} style={{ borderBottom: '1px solid var(--line)' }}>
            {group.map(({ path, icon, label }) => (
              <NavLink
                key={path}
                component={Link}
                to={path}
                label={label}
                leftSection={<Icon of={icon} />}
                active={pathname === path}
                aria-current={pathname === path ? 'page' : undefined}
                onClick={enterPage}
              />
            ))}
          </Stack>
        ))}
        <Group mt="auto" gap={0} justify="space-between">
          <LanguageSwitch />
          <SignOutButton page="console" />
        </Group>
      </AppShell.Navbar>
      <AppShell.Main ref={main} tabIndex={-1}>
        <Routes>
          {groups.flat().map(({ path, label, Content }) => (
            <Route
              key={path}
              path={path}
              element={
                <PageBoundary key={path} title={label}>
                  <Content isAdmin={isAdmin} />
                </PageBoundary>
              }
            />
          ))}
          <Route path="*" element={<Navigate to="/" replace />} />
        </Routes>
      </AppShell.Main>
    </AppShell>
  );
}

export const Console = (): ReactElement => (
  <SignedIn page="console" route={getStaffSelf}>
    {(self) => (
      <SecondFactor key={self.email} {...self}>
        <BrowserRouter basename="/console">
          <Shell email={self.email} isAdmin={self.role === 'admin'} />
        </BrowserRouter>
      </SecondFactor>
    )}
  </SignedIn>
);
