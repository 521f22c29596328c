import { errorCode } from '@campus/contract';
import { importMenu, menuFields, type MenuChoices } from '@campus/contract/foods';
import { encodingNames, encodingQuestion, encodings, type Encoding } from '@campus/domain/encodings';
import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { upload, useChange } from '@/platform/api';
import { formatNumber, said, t } from '@/platform/i18n';
import { Choice, DataTable, Failure, Loaded, Panel } from '@/ui';
import { fieldNames, foodColumns, problemNames } from './names';

export function MenuImport({ file, onClose }: { file: File; onClose: () => void }): ReactElement {
  const [chosen, setChosen] = useState<MenuChoices>({});
  const [encoding, setEncoding] = useState<Encoding>();
  const preview = useQuery({
    queryKey: ['menu', file.name, file.lastModified, chosen, encoding],
    queryFn: () => upload(importMenu, file, { ...chosen, encoding }),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const storing = useChange(
    () => upload(importMenu, file, { ...chosen, encoding, store: 'yes' }),
    t('The foods were added', '음식을 추가했어요'),
  );
  const accepted = formatNumber(preview.data?.accepted ?? 0);
  if (errorCode(preview.error) === 'question')
    return (
      <Panel title={said(encodingQuestion)}>
        <Stack gap="xs" maw={360}>
          {encodings.map((option) => (
            <Button key={option} variant="default" onClick={() => setEncoding(option)}>
              {said(encodingNames[option])}
            </Button>
          ))}
          <Button variant="subtle" onClick={onClose}>
            {t('Cancel', '취소')}
          </Button>
        </Stack>
      </Panel>
    );
  return (
    <>
      <Failure error={storing.error} />
      <Group gap="xs">
        {!preview.error && (
          <Button
            disabled={!preview.data?.accepted || preview.isFetching}
            loading={storing.isPending}
            onClick={() => storing.mutate(undefined, { onSuccess: onClose })}
          >
            {t(`Import ${accepted} ${accepted === '1' ? 'food' : 'foods'}`, `${accepted}개 가져오기`)}
          </Button>
        )}
        <Button variant="default" onClick={onClose}>
          {t('Cancel', '취소')}
        </Button>
      </Group>
      <Loaded query={preview}>
        {({ headings, choices, sample, errors, refused }) => {
          const columns = choices.columns.split(',');
          const options = {
            '-1': t('Not in the file', '파일에 없음'),
            ...Object.fromEntries(
              headings.map((heading, index) => [
                index,
                heading || t(`Column ${index + 1}`, `${index + 1}열`),
              ]),
            ),
          };
          return (
            <>
              <Panel title={file.name}>
                <SimpleGrid cols={{ base: 1, xs: 2, md: 4 }}>
                  {menuFields.map((field, index) => (
                    <Choice
                      key={field}
                      label={fieldNames[field]}
                      options={options}
                      value={columns[index]}
                      onChange={({ target }) =>
                        setChosen({ ...choices, columns: columns.with(index, target.value).join() })
                      }
                    />
                  ))}
                  <Choice
                    label={t('Nutrients are', '영양성분 기준')}
                    options={{ portion: t('per portion', '1회 분량당'), '100g': t('per 100 g', '100g당') }}
                    value={choices.basis}
                    onChange={({ target }) =>
                      setChosen({ ...choices, basis: target.value as MenuChoices['basis'] })
                    }
                  />
                  <Choice
                    label={t('Carbohydrate', '탄수화물')}
                    options={{
                      withFibre: t('includes fibre', '식이섬유 포함'),
                      withoutFibre: t('is without fibre', '식이섬유 제외'),
                    }}
                    value={choices.carbs}
                    onChange={({ target }) =>
                      setChosen({ ...choices, carbs: target.value as MenuChoices['carbs'] })
                    }
                  />
                </SimpleGrid>
                <Text c="dimmed" size="sm">
                  {t(
                    'A missing GI takes its category’s, and is shown as an estimate.',
                    'GI가 없으면 같은 분류의 값을 쓰고 추정으로 표시해요.',
                  )}
                </Text>
              </Panel>
              <DataTable
                title={t('The first foods, per portion', '처음 몇 가지(1회 분량 기준)')}
                rows={sample}
                columns={foodColumns}
                empty={t('None. Check the columns above.', '없어요. 위의 열을 확인해 주세요.')}
              />
              {refused > 0 && (
                <DataTable
                  title={t(`Refused rows: ${formatNumber(refused)}`, `제외된 행: ${formatNumber(refused)}`)}
                  rows={errors}
                  columns={{
                    [t('Row', '행')]: (row) => t(`Row ${row.row}`, `${row.row}행`),
                    [fieldNames.name]: (row) => row.name,
                    [t('Why', '이유')]: (row) =>
                      [problemNames[row.problem], row.heading].filter(Boolean).join(': '),
                  }}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </>
  );
}
