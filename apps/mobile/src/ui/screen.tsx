import { router, useFocusEffect, type Href } from 'expo-router';
import { createContext, use, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type HostInstance,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { describeDocument } from '@/platform/document';
import { language, t } from '@/platform/i18n';
import { IconButton } from './button';
import { Skeleton } from './feedback';
import { useFieldInView } from './field-in-view';
import { focusOnArrival } from './focus';
import { Footer, Row } from './layout';
import { BAR_GROWTH, Heading, MostGrowth } from './text';
import { READABLE_WIDTH, space, useColors } from './theme';

/** What pulling a screen down does. */
export const Refresh = createContext<(() => Promise<unknown>) | undefined>(undefined);

export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const refresh = use(Refresh);
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  };
  return refresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />;
}

export const readable: ViewStyle = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };

const SKIPPED_BY_TAB: object = { tabIndex: -1 };

export const goBack = (parent: Href): void => (router.canGoBack() ? router.back() : router.replace(parent));

/** Leaves the screens that are open, so that Back does not lead through them. */
export function startAt(href: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(href);
}

export interface ScreenProps {
  title: string;
  /** Where Back leads when the screen was opened by its address. */
  parent?: Href;
  actions?: ReactNode;
  footer?: ReactNode;
  loading?: boolean;
  /** The content scrolls by itself. */
  fill?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  parent,
  actions,
  footer,
  loading,
  fill,
  children,
}: ScreenProps): ReactElement {
  const fieldInView = useFieldInView();
  const refreshControl = useRefreshControl();
  useFocusEffect(useCallback(() => describeDocument(title, language.get()), [title]));
  const screen = useRef<HostInstance>(null);
  useFocusEffect(useCallback(() => focusOnArrival(screen.current), []));
  return (
    <View ref={screen} role="main" style={{ flex: 1, backgroundColor: useColors().ground }}>
      <Row
        gap={1}
        style={[
          readable,
          {
            minHeight: 60,
            paddingVertical: space(2),
            paddingRight: space(2),
            paddingLeft: space(parent ? 1 : 4),
          },
        ]}
      >
        {parent ? (
          <IconButton icon="chevronLeft" label={t('Back', '뒤로')} onPress={() => goBack(parent)} />
        ) : null}
        <MostGrowth value={BAR_GROWTH}>
          <Heading level={1} {...SKIPPED_BY_TAB} size={parent ? 'heading' : 'title'} style={{ flex: 1 }}>
            {title}
          </Heading>
          {actions}
        </MostGrowth>
      </Row>
      {fill && !loading ? (
        <View style={[readable, { flex: 1 }]}>{children}</View>
      ) : (
        <ScrollView
          {...fieldInView}
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[readable, { padding: space(4), paddingTop: space(1), gap: space(3) }]}
        >
          {loading ? <Skeleton /> : children}
        </ScrollView>
      )}
      {footer && !loading ? (
        <Footer style={[readable, { paddingHorizontal: space(4), paddingVertical: space(3) }]}>
          {footer}
        </Footer>
      ) : null}
    </View>
  );
}
