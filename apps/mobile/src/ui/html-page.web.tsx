import type { ReactElement } from 'react';
import type { HtmlPageProps } from './html-page';

export const HtmlPage = ({ title, html }: HtmlPageProps): ReactElement => (
  <iframe
    title={title}
    srcDoc={html}
    sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
    style={{ flex: 1, width: '100%', border: 0 }}
  />
);
