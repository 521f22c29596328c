import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/platform/i18n';
import { Button, IconButton } from './button';
import { Notice } from './feedback';
import { useFieldInView } from './field-in-view';
import { returnFocus } from './focus';
import { Footer, Row } from './layout';
import { useSheetTurn } from './sheet-turn';
import { BAR_GROWTH, Heading, MostGrowth } from './text';
import { radius, space, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Something was typed, so closing asks first. */
  changed?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, changed, footer, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [asking, setAsking] = useState(false);
  const close = (): void => (changed ? setAsking(!asking) : onClose());
  useEffect(() => returnFocus, []);
  const lowerCorner = isWide ? radius.card : 0;
  return (
    <Modal
      visible={useSheetTurn()}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: isWide ? 'center' : 'flex-end',
          paddingTop: insets.top + space(4),
          backgroundColor: colors.scrim,
        }}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          style={{ position: 'absolute', inset: 0 }}
        />
        <View
          style={{
            width: '100%',
            maxWidth: 560,
            flexShrink: 1,
            paddingBottom: insets.bottom,
            borderRadius: radius.card,
            borderBottomLeftRadius: lowerCorner,
            borderBottomRightRadius: lowerCorner,
            backgroundColor: colors.card,
          }}
        >
          <Row spread style={{ paddingVertical: space(2), paddingRight: space(2), paddingLeft: space(4) }}>
            <MostGrowth value={BAR_GROWTH}>
              <Heading>{title}</Heading>
            </MostGrowth>
            <IconButton icon="x" label={t('Close', '닫기')} onPress={close} />
          </Row>
          <ScrollView
            {...useFieldInView()}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: space(4), paddingVertical: space(2), gap: space(4) }}
          >
            {children}
          </ScrollView>
          <Footer style={{ padding: space(4), paddingTop: space(2) }}>
            {asking ? (
              <Notice tone="caution" text={t('Discard what you entered?', '입력한 내용을 버릴까요?')}>
                <Button label={t('Keep editing', '계속 입력')} onPress={() => setAsking(false)} />
                <Button kind="plain" label={t('Discard', '버리기')} onPress={onClose} />
              </Notice>
            ) : (
              footer
            )}
          </Footer>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
