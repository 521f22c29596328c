import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

export function Scanner({
  onCode,
  onFailed,
}: {
  onCode: (code: string) => void;
  onFailed: () => void;
}): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const failed = useEffectEvent(onFailed);
  const found = useEffectEvent(onCode);
  useEffect(() => {
    const element = video.current as HTMLVideoElement;
    const scanner = import('qr-scanner').then(
      ({ default: QrScanner }) =>
        new QrScanner(element, ({ data }) => found(data), { preferredCamera: 'environment' }),
    );
    scanner.then((ready) => ready.start()).catch(() => failed());
    return () =>
      void scanner.then(
        (ready) => ready.destroy(),
        () => undefined,
      );
  }, []);
  return (
    <video
      ref={video}
      muted
      playsInline
      style={{ width: '100%', maxHeight: '40dvh', objectFit: 'cover', borderRadius: 16 }}
    />
  );
}
