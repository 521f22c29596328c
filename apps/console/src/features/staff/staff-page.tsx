import type { RouteRequest } from '@campus/contract';
import { listCatalogue } from '@campus/contract/coupons';
import { getStaffSelf, listStaff, saveStaff } from '@campus/contract/staff';
import { canonicalAddress } from '@campus/domain/accounts';
import { Button, Checkbox, Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import { badgeCell, Choice, DataTable, Editor, Loaded, Page, RowButton, withAddress } from '@/ui';

const roles = {
  operator: t('Operator', '운영자'),
  clerk: t('Clerk', '매장 직원'),
  admin: t('Admin', '관리자'),
};

const signInAt = (role: string): string => `${location.origin}/${role === 'clerk' ? 'store' : 'console'}`;

export default function StaffPage(): ReactElement {
  const stores = Object.fromEntries(
    useRoute(listCatalogue).data?.stores.map(({ id, name }) => [id, name]) ?? [],
  );
  const [editing, setEditing] = useState<RouteRequest<typeof saveStaff>['body']>();
  const [firstStore] = Object.keys(stores);
  const self = useRoute(getStaffSelf).data;
  const query = useRoute(listStaff);
  // Saving is by address, so adding one twice would change that person's role.
  const newcomer = withAddress(saveStaff.body).refine(
    ({ email }) => !query.data?.staff.some((one) => one.email === canonicalAddress(email)),
    { path: ['email'], error: 'This address is on the list already. Edit it there' },
  );
  const add = t('Add staff', '담당자 추가');
  return (
    <Page
      title={t('Staff', '담당자')}
      about={t(
        'Operators and admins sign in at /console, clerks at /store. No role can read a member’s health data.',
        '운영자와 관리자는 /console, 매장 직원은 /store에서 로그인해요. 어떤 역할도 구성원의 건강 정보를 볼 수 없어요.',
      )}
      actions={
        query.data && (
          <Button
            onClick={() => setEditing({ email: '', role: 'operator', storeId: firstStore, disabled: false })}
          >
            {add}
          </Button>
        )
      }
    >
      <Loaded query={query}>
        {({ staff }) => (
          <DataTable
            rows={staff}
            columns={{
              [t('Address', '주소')]: (one) => one.email,
              [t('Role', '역할')]: (one) =>
                [roles[one.role], stores[one.storeId ?? '']].filter(Boolean).join(', '),
              [t('State', '상태')]: (one) =>
                one.disabled
                  ? badgeCell(t('Disabled', '비활성'))
                  : one.hasSecondFactor || one.role === 'clerk'
                    ? badgeCell(t('Active', '활성'), 'good')
                    : badgeCell(t('Has not enrolled yet', '2단계 인증 등록 전')),
            }}
            actions={(one) =>
              one.email === self?.email ? (
                <Text span c="dimmed" size="sm" px="xs">
                  {t('You', '본인')}
                </Text>
              ) : (
                <RowButton onClick={() => setEditing({ ...one, storeId: one.storeId ?? firstStore })} />
              )
            }
          />
        )}
      </Loaded>
      {editing && (
        <Editor
          title={editing.email || add}
          initial={editing}
          schema={editing.email ? saveStaff.body : newcomer}
          save={(body) => api(saveStaff, { body })}
          onClose={() => setEditing(undefined)}
        >
          {(form) => (
            <>
              {!editing.email && (
                <TextInput
                  type="email"
                  label={t('E-mail address', '이메일 주소')}
                  {...form.getInputProps('email')}
                />
              )}
              <Choice label={t('Role', '역할')} options={roles} {...form.getInputProps('role')} />
              {!editing.email && (
                <Text c="dimmed" size="sm">
                  {t(
                    `No invitation is mailed. Tell them to sign in at ${signInAt(form.values.role)}.`,
                    `초대 메일은 가지 않아요. ${signInAt(form.values.role)}에서 로그인하라고 알려 주세요.`,
                  )}
                </Text>
              )}
              {form.values.role === 'clerk' && (
                <Choice
                  label={t('Store', '매장')}
                  options={stores}
                  description={
                    !firstStore &&
                    t(
                      'Add a store first, under Stores and coupons.',
                      '매장과 쿠폰에서 매장을 먼저 추가해 주세요.',
                    )
                  }
                  {...form.getInputProps('storeId')}
                />
              )}
              {editing.email && (
                <Checkbox
                  label={t('Disabled', '비활성')}
                  {...form.getInputProps('disabled', { type: 'checkbox' })}
                />
              )}
              {editing.email && form.values.role !== 'clerk' && (
                <Checkbox
                  label={t('Reset the second factor', '2단계 인증 초기화')}
                  {...form.getInputProps('resetSecondFactor', { type: 'checkbox' })}
                />
              )}
            </>
          )}
        </Editor>
      )}
    </Page>
  );
}
