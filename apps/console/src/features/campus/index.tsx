import { changeCampusSettings, getCampusSettings, type CampusSettings } from '@campus/contract/campus';
import { Alert, Button, Fieldset, Text, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Choice, DataTable, Editor, Fields, Loaded, NumberField, Page, Panel } from '@/ui';

const kinds = {
  emergency: t('Emergency', '응급'),
  clinic: t('Clinic', '진료'),
  support: t('Counselling and support', '상담·지원'),
};
const details = {
  phone: t('Phone', '전화'),
  url: t('Web address (https)', '웹 주소(https)'),
  hours: t('Hours', '운영 시간'),
};

const SettingsEditor = ({
  settings,
  onClose,
}: {
  settings: CampusSettings;
  onClose: () => void;
}): ReactElement => (
  <Editor
    title={t('Campus settings', '캠퍼스 설정')}
    initial={settings}
    schema={changeCampusSettings.body}
    save={(body) => api(changeCampusSettings, { body })}
    onClose={onClose}
  >
    {(form) => (
      <>
        <Fields>
          <TextInput label={t('Campus name', '캠퍼스 이름')} {...form.getInputProps('name')} />
          <NumberField
            label={t('Open coupons per member', '1인당 보유 쿠폰 수')}
            {...form.getInputProps('maxOpenCoupons')}
          />
        </Fields>
        {form.values.contacts.map((contact, index) => (
          <Fieldset key={index} legend={t(`Contact ${index + 1}`, `연락처 ${index + 1}`)}>
            <Fields>
              <Choice
                label={t('Kind', '종류')}
                options={kinds}
                autoFocus={contact.name === ''}
                {...form.getInputProps(`contacts.${index}.kind`)}
              />
              <TextInput label={t('Name', '이름')} {...form.getInputProps(`contacts.${index}.name`)} />
              {(['phone', 'url', 'hours'] as const).map((name) => (
                <TextInput
                  key={name}
                  label={details[name]}
                  value={contact[name] ?? ''}
                  error={form.errors[`contacts.${index}.${name}`]}
                  onChange={({ target }) =>
                    form.replaceListItem('contacts', index, { ...contact, [name]: target.value || undefined })
                  }
                />
              ))}
              <Button mt="auto" variant="default" onClick={() => form.removeListItem('contacts', index)}>
                {t('Remove', '삭제')}
              </Button>
            </Fields>
          </Fieldset>
        ))}
        <Button
          variant="default"
          onClick={() => form.insertListItem('contacts', { kind: 'clinic', name: '' })}
        >
          {t('Add a contact', '연락처 추가')}
        </Button>
      </>
    )}
  </Editor>
);

export default function CampusPage(): ReactElement {
  const query = useRoute(getCampusSettings);
  const [editing, setEditing] = useState(false);
  return (
    <Page
      title={t('Campus settings', '캠퍼스 설정')}
      actions={query.data && <Button onClick={() => setEditing(true)}>{t('Edit', '수정')}</Button>}
    >
      <Loaded query={query}>
        {(settings) => (
          <>
            <Panel title={settings.name}>
              <Text>
                {t(
                  `Days are counted in ${settings.timeZone}. A member can hold ${settings.maxOpenCoupons} open coupons.`,
                  `날짜는 ${settings.timeZone} 기준이에요. 쿠폰은 1인당 ${settings.maxOpenCoupons}장까지 보유할 수 있어요.`,
                )}
              </Text>
            </Panel>
            {settings.contacts.length === 0 && (
              <Alert color="yellow">
                {t(
                  'Add contacts before launch: members see them after a worrying reading or answer.',
                  '운영 전에 연락처를 추가해 주세요. 걱정되는 수치나 응답이 나오면 구성원에게 표시돼요.',
                )}
              </Alert>
            )}
            <DataTable
              title={t('Contacts', '연락처')}
              rows={settings.contacts}
              empty={t('None yet. Add them with Edit.', '아직 없어요. 수정을 눌러 추가해 보세요.')}
              columns={{
                [t('Kind', '종류')]: (row) => kinds[row.kind],
                [t('Name', '이름')]: (row) => row.name,
                [t('Phone or web', '전화·웹')]: (row) => [row.phone, row.url].filter(Boolean).join(' · '),
                [details.hours]: (row) => row.hours,
              }}
            />
            {editing && <SettingsEditor settings={settings} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
