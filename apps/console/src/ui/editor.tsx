import { Button, Group, Modal, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { ReactElement, ReactNode } from 'react';
import type * as z from 'zod';
import { useChange } from '@/platform/api';
import { t } from '@/platform/i18n';
import { Failure } from './page';

function problemText(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom') return t(issue.message, '이 값을 확인해 주세요.');
  if (issue.code === 'too_big') return t(`At most ${issue.maximum}.`, `최대 ${issue.maximum}까지 가능해요.`);
  if (issue.code === 'too_small' && issue.origin === 'number')
    return t(`At least ${issue.minimum}.`, `${issue.minimum} 이상이어야 해요.`);
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return t('Use a whole number.', '정수로 입력해 주세요.');
  return issue.code === 'invalid_format'
    ? t('This is not in the right form.', '형식이 올바르지 않아요.')
    : t('Fill this in.', '입력해 주세요.');
}

interface Props<Values extends Record<string, unknown>, Saved> {
  title: string;
  initial: Values;
  /** The server's own schema, so that both refuse the same things. */
  schema: z.ZodType<Saved>;
  save: (values: Saved) => Promise<unknown>;
  label?: string;
  onClose: () => void;
  preview?: (values: Values) => ReactNode;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

/** A form in a dialog, beside what members will see. */
export function Editor<Values extends Record<string, unknown>, Saved>({
  title,
  initial,
  schema,
  save,
  label = t('Save', '저장'),
  onClose,
  preview,
  children,
}: Props<Values, Saved>): ReactElement {
  const form = useForm<Values>({
    initialValues: initial,
    validate: (values) =>
      Object.fromEntries(
        schema.safeParse(values).error?.issues.map((issue) => [issue.path.join('.'), problemText(issue)]) ??
          [],
      ),
  });
  const saving = useChange(save, t('Done', '완료했어요'));
  const close = (): void => {
    if (!form.isDirty() || confirm(t('Discard your changes?', '변경 내용을 버릴까요?'))) onClose();
  };
  return (
    <Modal.Root opened size={preview ? 1100 : 'lg'} onClose={close}>
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Header role="none">
          <Modal.Title fz="xl" fw={600}>
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label={t('Close', '닫기')} />
        </Modal.Header>
        <Modal.Body>
          <form
            noValidate
            onSubmit={form.onSubmit((values) => saving.mutate(schema.parse(values), { onSuccess: onClose }))}
          >
            <SimpleGrid cols={{ base: 1, md: preview ? 2 : 1 }} spacing="xl">
              <Stack>
                {children(form)}
                <Failure error={saving.error} />
                {Object.keys(form.errors).length > 0 && (
                  <Text role="alert" c="var(--mantine-color-error)">
                    {t('Some fields need attention.', '확인이 필요한 항목이 있어요.')}
                  </Text>
                )}
                <Group justify="flex-end">
                  <Button variant="default" onClick={close}>
                    {t('Cancel', '취소')}
                  </Button>
                  <Button type="submit" loading={saving.isPending}>
                    {label}
                  </Button>
                </Group>
              </Stack>
              {preview && (
                <Paper bg="var(--ground)" p="md" radius="lg">
                  <Text c="dimmed" size="sm" mb="sm">
                    {t('What members see', '구성원에게 보이는 모습')}
                  </Text>
                  {preview(form.values)}
                </Paper>
              )}
            </SimpleGrid>
          </form>
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
