import { completeDeletion, listDeletions, retireAddress } from '@campus/contract/deletion';
import { Button, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, useRoute } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Confirmation, DataTable, Editor, Loaded, momentCell, Page, RowButton, withAddress } from '@/ui';

export default function DeletionsPage({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const [completing, setCompleting] = useState<string>();
  const [retiring, setRetiring] = useState(false);
  const [complete, retire] = [t('Complete now', '지금 삭제'), t('Retire an address', '주소 폐기')];
  return (
    <Page
      title={t('Deletions', '삭제 요청')}
      about={t(
        'Each request completes by itself when it is due. Until then the member can cancel it.',
        '요청은 기한이 되면 자동으로 처리돼요. 그 전에는 구성원이 취소할 수 있어요.',
      )}
      actions={
        isAdmin && (
          <Button variant="default" onClick={() => setRetiring(true)}>
            {retire}
          </Button>
        )
      }
    >
      <Loaded query={useRoute(listDeletions)}>
        {({ deletions }) => (
          <DataTable
            rows={deletions}
            empty={t('Nobody has asked for deletion.', '삭제 요청이 없어요.')}
            columns={{
              [t('Account', '계정')]: (row) => row.id,
              [t('Requested', '요청')]: (row) => momentCell(row.requestedAt),
              [t('Due', '기한')]: (row) => momentCell(row.dueAt),
              [t('Done', '완료')]: (row) => (row.purgedAt ? momentCell(row.purgedAt) : '–'),
            }}
            actions={({ id, purgedAt }) =>
              !purgedAt && <RowButton label={complete} onClick={() => setCompleting(id)} />
            }
          />
        )}
      </Loaded>
      {completing && (
        <Confirmation
          title={complete}
          label={t('Delete for good', '영구 삭제')}
          warning={t(
            'All of this member’s data is removed at once. This cannot be undone. Their address can then start afresh, and be paid for each lesson again.',
            '이 구성원의 모든 데이터가 바로 삭제되며 되돌릴 수 없어요. 그 뒤에는 같은 주소로 새로 가입해 학습 포인트를 다시 받을 수 있어요.',
          )}
          save={() => api(completeDeletion, { params: { id: completing } })}
          onClose={() => setCompleting(undefined)}
        />
      )}
      {retiring && (
        <Editor
          title={retire}
          label={t('Retire it', '폐기')}
          initial={{ email: '' }}
          schema={withAddress(retireAddress.body)}
          save={(body) => api(retireAddress, { body })}
          onClose={() => setRetiring(false)}
        >
          {(form) => (
            <TextInput
              type="email"
              label={t('Address', '주소')}
              description={t(
                'Its account is signed out and deleted, and the address’s next holder starts afresh.',
                '기존 계정은 로그아웃 후 삭제되고, 다음 사용자는 새로 시작해요.',
              )}
              {...form.getInputProps('email')}
            />
          )}
        </Editor>
      )}
    </Page>
  );
}
