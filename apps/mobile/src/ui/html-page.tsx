import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { serverOrigin } from '@/platform/network';
import { attempt } from './overlays';

export interface HtmlPageProps {
  title: string;
  html: string;
}

const BASE = `${serverOrigin}/`;

/** Fills a `fill` screen with a document that runs no scripts. Its links open outside the app. */
export const HtmlPage = ({ title, html }: HtmlPageProps): ReactElement => (
  <WebView
    accessibilityLabel={title}
    source={{ html, baseUrl: BASE }}
    javaScriptEnabled={false}
    setSupportMultipleWindows={false}
    originWhitelist={['*']}
    style={{ backgroundColor: 'transparent' }}
    onShouldStartLoadWithRequest={({ url }) => {
      if (url === BASE || url === 'about:blank') return true;
      attempt(Linking.openURL(url));
      return false;
    }}
  />
);
