import type { PublishStatus } from '@campus/contract/publishing';
import type { Localized } from '@campus/domain/text';
import { NativeSelect, SimpleGrid, Textarea, TextInput, type NativeSelectProps } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { t } from '@/platform/i18n';
import { badgeCell, type Cell } from './cells';

export const noText: Localized = { en: '', ko: '' };

export const Fields = ({ children }: { children: ReactNode }): ReactElement => (
  <SimpleGrid cols={{ base: 1, xs: 2 }}>{children}</SimpleGrid>
);

interface BilingualProps {
  label: string;
  value?: Localized;
  onChange: (value: Localized) => void;
  error?: ReactNode;
  long?: boolean;
  disabled?: boolean;
}

/** One language is enough: readers of the other then get that one. */
export function Bilingual({
  label,
  value = noText,
  onChange,
  error,
  long,
  disabled,
}: BilingualProps): ReactElement {
  const Input = long ? Textarea : TextInput;
  const field = (language: keyof Localized, name: string): ReactElement => (
    <Input
      label={`${label} (${name})`}
      lang={language}
      disabled={disabled}
      {...(long && { autosize: true, minRows: 2 })}
      error={error}
      value={value[language]}
      onChange={(event) => onChange({ ...value, [language]: event.target.value })}
    />
  );
  return (
    <Fields>
      {field('en', t('English', '영어'))}
      {field('ko', t('Korean', '한국어'))}
    </Fields>
  );
}

export const Choice = ({
  options,
  ...select
}: NativeSelectProps & { options: Record<string, string> }): ReactElement => (
  <NativeSelect {...select} data={Object.entries(options).map(([value, label]) => ({ value, label }))} />
);

const statusNames: Record<PublishStatus, string> = {
  draft: t('Draft', '초안'),
  published: t('Published', '게시됨'),
  archived: t('Archived', '보관됨'),
};

export const statusCell = (status: PublishStatus): Cell =>
  badgeCell(statusNames[status], status === 'published' ? 'good' : undefined);

export const StatusField = (select: NativeSelectProps): ReactElement => (
  <Choice
    mr="auto"
    w={{ base: '100%', xs: 'auto' }}
    aria-label={t('Status', '상태')}
    options={{
      draft: t('Draft: hidden from members', '초안: 구성원에게 안 보임'),
      published: t('Published: members see it', '게시: 구성원에게 보임'),
      archived: t('Archived: no longer shown', '보관: 더 이상 안 보임'),
    }}
    {...select}
  />
);
