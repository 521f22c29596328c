import { useForm, useStore } from '@tanstack/react-form';
import { useAction } from '@/platform/action';
import type { Wording } from '@/platform/errors';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { t } from '@/platform/i18n';
import { Button } from './button';
import { Failure } from './feedback';
import { focusFirstProblem } from './focus';
import { Sheet } from './sheet';

const isWeb = Platform.OS === 'web';

export type Problems<Values> = Partial<Record<keyof Values, string>>;
export type Reading<Values, Result> = { result: Result } | { problems: Problems<Values> };

interface Options<Values, Result> {
  initial: Values;
  /** Turns what was typed into what is saved, or says what is wrong with each field. */
  read: (values: Values) => Reading<Values, Result>;
  save: (result: Result) => Promise<unknown>;
  wording?: Wording;
}

export interface Fields<Values> {
  values: Values;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => {
    value: Values[Name];
    onChange: (value: Values[Name]) => void;
    error: string | undefined;
    onSubmitEditing?: () => void;
  };
  /** Hides the problems until the next attempt to save. */
  forgive: () => void;
  submit: () => void;
  busy: boolean;
  changed: boolean;
  /** Why saving failed. What was typed stays. */
  error: string | undefined;
}

/** A form whose problems show from the first attempt to save, and go as they are mended. */
export function useFields<Values extends object, Result>({
  initial,
  read,
  save,
  wording,
}: Options<Values, Result>): Fields<Values> {
  const form = useForm({ defaultValues: initial });
  const values = useStore(form.store, (state) => state.values);
  const [attempted, setAttempted] = useState(false);
  const saving = useAction(async () => {
    const reading = read(form.state.values);
    if ('result' in reading) return save(reading.result);
    setAttempted(true);
    focusFirstProblem();
  }, wording);
  const reading = attempted ? read(values) : undefined;
  const problems: Problems<Values> = reading && 'problems' in reading ? reading.problems : {};
  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) => form.setFieldValue(name, value as never),
      error: problems[name],
      // Enter sends a form in a browser. On a phone it only puts the keyboard away.
      ...(isWeb && { onSubmitEditing: saving.run }),
    }),
    forgive: () => setAttempted(false),
    submit: saving.run,
    busy: saving.busy,
    changed: JSON.stringify(values) !== JSON.stringify(initial),
    // A browser scrolls to the problem. On a phone it may be out of view.
    error:
      saving.error ??
      (!isWeb && reading && 'problems' in reading
        ? t('Something above needs correcting.', '위에 고칠 항목이 있어요.')
        : undefined),
  };
}

/** The result, unless a field has a problem. */
export function unlessProblems<Values, Result>(
  problems: Problems<Values>,
  result: () => Result,
): Reading<Values, Result> {
  return Object.values(problems).some(Boolean) ? { problems } : { result: result() };
}

interface FormSheetProps {
  title: string;
  form: Pick<Fields<never>, 'submit' | 'busy' | 'changed' | 'error'>;
  label?: string;
  onClose: () => void;
  children: ReactNode;
}

export const FormSheet = ({ form, label = t('Save', '저장'), ...sheet }: FormSheetProps): ReactElement => (
  <Sheet
    {...sheet}
    changed={form.changed}
    footer={
      <>
        <Failure text={form.error} />
        <Button label={label} busy={form.busy} onPress={form.submit} />
      </>
    }
  />
);
