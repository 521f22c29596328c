import type { ReactElement } from 'react';
import { renderSVG } from 'uqr';
import { t } from '@/platform/i18n';

export const QrCode = ({ text }: { text: string }): ReactElement => (
  <img
    width={200}
    height={200}
    style={{ alignSelf: 'center', borderRadius: 12 }}
    alt={t('QR code', 'QR 코드')}
    src={`data:image/svg+xml,${encodeURIComponent(renderSVG(text, { border: 4 }))}`}
  />
);
