import { Alert } from '@mantine/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { t } from '@/platform/i18n';

export function Scanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const found = useEffectEvent(onCode);
  useEffect(() => {
    const element = video.current as HTMLVideoElement;
    const scanner = import('qr-scanner').then(
      ({ default: QrScanner }) =>
        new QrScanner(element, ({ data }) => found(data), { preferredCamera: 'environment' }),
    );
    scanner.then((ready) => ready.start()).catch(() => setHasFailed(true));
    return () => void scanner.then((ready) => ready.destroy());
  }, []);
  return hasFailed ? (
    <Alert color="yellow">
      {t(
        'The camera is not available. Type the code instead.',
        '카메라를 쓸 수 없어요. 코드를 직접 입력해 주세요.',
      )}
    </Alert>
  ) : (
    <video
      ref={video}
      muted
      playsInline
      style={{ width: '100%', maxHeight: '40dvh', objectFit: 'cover', borderRadius: 16 }}
    />
  );
}
