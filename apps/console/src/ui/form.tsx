import { Box, Button, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactElement, type ReactNode } from 'react';
import type * as z from 'zod';
import { useChange } from '@/platform/api';
import { t } from '@/platform/i18n';
import { StatusField } from './fields';
import { Failure } from './page';
import { problemText } from './problem-text';

export interface FormProps<Values extends Record<string, unknown>, Saved> {
  /** The server's own schema, so that both refuse the same things. */
  schema: z.ZodType<Saved>;
  save: (values: Saved) => Promise<unknown>;
  label?: string;
  preview?: (values: Values) => ReactNode;
  children: (form: UseFormReturnType<Values>) => ReactNode;
}

export function useSchemaForm<Values extends Record<string, unknown>>(
  initialValues: Values,
  schema: z.ZodType,
): UseFormReturnType<Values> {
  const form = useForm<Values>({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        schema.safeParse(values).error?.issues.map((issue) => [issue.path.join('.'), problemText(issue)]) ??
          [],
      ),
  });
  useWindowEvent('beforeunload', (event) => form.isDirty() && event.preventDefault());
  return form;
}

/** Fields beside what members will see. A value named `status` is chosen next to the button that saves. */
export function Form<Values extends Record<string, unknown>, Saved>({
  form,
  schema,
  save,
  label = t('Save', '저장'),
  preview,
  onSaved,
  onCancel,
  children,
}: FormProps<Values, Saved> & {
  form: UseFormReturnType<Values>;
  onSaved: () => void;
  onCancel?: () => void;
}): ReactElement {
  const saving = useChange(save, t('Done', '완료했어요'));
  const submit = form.onSubmit(
    (values) => saving.mutate(schema.parse(values), { onSuccess: onSaved }),
    (_errors, _values, event) =>
      requestAnimationFrame(() =>
        (event?.target as HTMLFormElement).querySelector<HTMLElement>('[aria-invalid=true]')?.focus(),
      ),
  );
  return (
    <form noValidate onSubmit={submit}>
      <SimpleGrid cols={{ base: 1, md: preview ? 2 : 1 }} spacing="xl">
        <Stack>{children(form)}</Stack>
        {preview && (
          <Paper bg="var(--ground)" p="md" radius="lg">
            <Box pos="sticky" top={76}>
              <Text c="dimmed" size="sm" mb="sm">
                {t('What members see', '구성원에게 보이는 모습')}
              </Text>
              {preview(form.values)}
            </Box>
          </Paper>
        )}
      </SimpleGrid>
      <Stack className="form-foot" gap="xs" mt="md">
        <Failure error={saving.error} />
        {Object.keys(form.errors).length > 0 && (
          <Text role="alert" size="sm" c="var(--risk)">
            {t('Some fields need attention.', '확인이 필요한 항목이 있어요.')}
          </Text>
        )}
        <Group justify="flex-end" gap="xs">
          {'status' in form.values && <StatusField {...form.getInputProps('status')} />}
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              {t('Cancel', '취소')}
            </Button>
          )}
          <Button type="submit" loading={saving.isPending}>
            {label}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
