import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type HostInstance } from 'react-native';
import { useAction } from '@/platform/action';
import { errorText, type Wording } from '@/platform/errors';
import { t } from '@/platform/i18n';
import { observable, useObservable } from '@/platform/observable';
import { Button } from './button';
import { Failure } from './feedback';
import { holdsFocus, offerToKeyboard, returnFocus } from './focus';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { radius, space, TAP_SIZE, useColors } from './theme';

const current = observable<{ text: string; undo?: () => Promise<unknown> } | undefined>(undefined);

export const toast = (text: string, undo?: () => Promise<unknown>): void => current.set({ text, undo });

/** For a change that has no form to show its failure in. */
export const attempt = (work: Promise<unknown>, wording?: Wording): void =>
  void work.catch((error: unknown) => toast(errorText(error, wording)));

export function ToastHost(): ReactElement {
  const shown = useObservable(current);
  const colors = useColors();
  const area = useRef<HostInstance>(null);
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    offerToKeyboard(area.current);
    const timer = setInterval(
      () => holdsFocus(area.current) || current.set(undefined),
      shown.undo ? 10_000 : 5000,
    );
    return () => clearInterval(timer);
  }, [shown]);
  const undo = shown?.undo;
  return (
    <View
      ref={area}
      role="status"
      style={{
        position: 'absolute',
        bottom: space(38),
        left: space(4),
        right: space(4),
        alignItems: 'center',
        pointerEvents: 'box-none',
      }}
    >
      {shown && (
        <Row
          wrap
          gap={4}
          style={{
            rowGap: 0,
            alignContent: 'center',
            maxWidth: '100%',
            minHeight: TAP_SIZE,
            paddingHorizontal: space(4),
            paddingVertical: space(1),
            borderRadius: radius.control,
            backgroundColor: colors.text,
            pointerEvents: undo ? 'auto' : 'none',
          }}
        >
          <Text color="ground">{shown.text}</Text>
          {undo && (
            <Button
              kind="onToast"
              label={t('Undo', '되돌리기')}
              onPress={() => {
                current.set(undefined);
                returnFocus();
                attempt(undo());
              }}
            />
          )}
        </Row>
      )}
    </View>
  );
}

interface ConfirmProps {
  title: string;
  text: string;
  label: string;
  danger?: boolean;
  /** The sheet closes once this succeeds, and shows why if it does not. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  wording?: Wording;
  children?: ReactNode;
}

export function Confirm({
  title,
  text,
  label,
  danger,
  onConfirm,
  onClose,
  wording,
  children,
}: ConfirmProps): ReactElement {
  const confirming = useAction(() => onConfirm().then(onClose), wording);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Failure text={confirming.error} />
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={label}
            busy={confirming.busy}
            onPress={confirming.run}
          />
          <Button kind="plain" label={t('Not now', '다음에')} onPress={onClose} />
        </>
      }
    >
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
