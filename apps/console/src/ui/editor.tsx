import { emptyReply } from '@campus/contract';
import { Modal, Text } from '@mantine/core';
import { useEffect, useState, type ReactElement } from 'react';
import { t } from '@/platform/i18n';
import { Form, useSchemaForm, type FormProps } from './form';

interface Dialog {
  title: string;
  onClose: () => void;
}

/** A form in a dialog. */
export function Editor<Values extends Record<string, unknown>, Saved>({
  title,
  initial,
  onClose,
  ...props
}: FormProps<Values, Saved> & Dialog & { initial: Values }): ReactElement {
  const form = useSchemaForm(initial, props.schema);
  // Mantine returns the focus when a dialog closes, but not when it unmounts.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => (opener?.isConnected ? opener : document.querySelector('main'))?.focus(), [opener]);
  const close = (): void => {
    if (!form.isDirty() || confirm(t('Discard your changes?', '변경 내용을 버릴까요?'))) onClose();
  };
  return (
    <Modal.Root
      opened
      radius="lg"
      size={props.preview ? 1100 : 'lg'}
      xOffset="2vw"
      returnFocus={false}
      onClose={close}
    >
      <Modal.Overlay />
      <Modal.Content>
        <Modal.Header role="none">
          <Modal.Title fz="xl" fw={600} lh={1.2}>
            {title}
          </Modal.Title>
          {/* Cancel and Escape close it too, so the keyboard starts in the first field. */}
          <Modal.CloseButton
            style={{ '--cb-size': '44px' }}
            iconSize="50%"
            tabIndex={-1}
            aria-label={t('Close', '닫기')}
          />
        </Modal.Header>
        <Modal.Body>
          <Form form={form} {...props} onSaved={onClose} onCancel={close} />
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** Asks before a step that cannot be undone. */
export const Confirmation = ({
  warning,
  ...dialog
}: Dialog & { warning: string; label: string; save: () => Promise<unknown> }): ReactElement => (
  <Editor initial={{}} schema={emptyReply} {...dialog}>
    {() => <Text>{warning}</Text>}
  </Editor>
);
