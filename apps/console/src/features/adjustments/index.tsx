import { adjustPoints } from '@campus/contract/adjustments';
import { Box, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Form, NumberField, Page, Panel, useSchemaForm, withAddress } from '@/ui';

const schema = withAddress(adjustPoints.body);

function Adjustment({ requestId, onSaved }: { requestId: string; onSaved: () => void }): ReactElement {
  const form = useSchemaForm({ requestId, email: '', delta: undefined, note: '' }, schema);
  return (
    <Form
      form={form}
      schema={schema}
      label={t('Adjust', '조정')}
      save={(body) => api(adjustPoints, { body })}
      onSaved={onSaved}
    >
      {() => (
        <>
          <TextInput
            type="email"
            label={t('Member’s address', '구성원 주소')}
            {...form.getInputProps('email')}
          />
          <NumberField
            inputMode="text"
            label={t('Points', '포인트')}
            description={t('A negative number takes points.', '음수를 입력하면 차감돼요.')}
            {...form.getInputProps('delta')}
          />
          <TextInput
            label={t('Note', '메모')}
            description={t('The member reads it in their history.', '구성원의 포인트 내역에 표시돼요.')}
            {...form.getInputProps('note')}
          />
        </>
      )}
    </Form>
  );
}

export default function AdjustmentsPage(): ReactElement {
  const [requestId, setRequestId] = useState(newId);
  return (
    <Page
      title={t('Adjust points', '포인트 조정')}
      about={t(
        'Add or take points to put something right. Each adjustment goes into the audit log. You see nothing of the member’s data, and cannot adjust your own.',
        '바로잡을 일이 있을 때 포인트를 더하거나 빼요. 조정은 감사 기록에 남아요. 구성원의 정보는 보이지 않고, 본인 포인트는 조정할 수 없어요.',
      )}
    >
      <Box maw={560}>
        <Panel>
          <Adjustment key={requestId} requestId={requestId} onSaved={() => setRequestId(newId())} />
        </Panel>
      </Box>
    </Page>
  );
}
