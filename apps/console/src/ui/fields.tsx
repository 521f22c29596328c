import type { PublishStatus } from '@campus/contract/publishing';
import type { Localized } from '@campus/domain/text';
import { NativeSelect, SimpleGrid, Textarea, TextInput, type NativeSelectProps } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { t } from '@/platform/i18n';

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

export const statusNames: Record<PublishStatus, string> = {
  draft: t('Draft', '초안'),
  published: t('Published', '게시됨'),
  archived: t('Archived', '보관됨'),
};

export const StatusField = (select: NativeSelectProps): ReactElement => (
  <Choice
    label={t('Status', '상태')}
    description={t('Members see only what is published.', '게시된 것만 구성원에게 보여요.')}
    options={statusNames}
    {...select}
  />
);
