import { adjustPoints } from '@campus/contract/adjustments';
import { Button, NumberInput, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, newId } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Editor, Page } from '@/ui';

export default function AdjustmentsPage(): ReactElement {
  const [requestId, setRequestId] = useState<string>();
  const title = t('Adjust points', '포인트 조정');
  return (
    <Page
      title={title}
      about={t(
        'Add or take points to put something right. The member reads your note in their history, and it goes into the audit log. You see nothing of their data, and cannot adjust your own.',
        '바로잡을 일이 있을 때 포인트를 더하거나 빼요. 메모는 구성원의 내역과 감사 기록에 남아요. 구성원의 정보는 보이지 않고, 본인 포인트는 조정할 수 없어요.',
      )}
      actions={<Button onClick={() => setRequestId(newId())}>{t('New adjustment', '새 조정')}</Button>}
    >
      {requestId && (
        <Editor
          title={title}
          initial={{ requestId, email: '', delta: '', note: '' }}
          schema={adjustPoints.body}
          save={(body) => api(adjustPoints, { body })}
          onClose={() => setRequestId(undefined)}
        >
          {(form) => (
            <>
              <TextInput
                type="email"
                label={t('Member’s address', '구성원 주소')}
                {...form.getInputProps('email')}
              />
              <NumberInput
                hideControls
                label={t('Points', '포인트')}
                description={t('A negative number takes points.', '음수를 입력하면 차감돼요.')}
                {...form.getInputProps('delta')}
              />
              <TextInput label={t('Note', '메모')} {...form.getInputProps('note')} />
            </>
          )}
        </Editor>
      )}
    </Page>
  );
}
