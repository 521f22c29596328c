import type { Route } from '@campus/contract';
import type { PickedFile } from './files';
import type { Server } from './network';
import { uploadOf } from './network/upload';

export function pickFile(): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, size: file.size, send: uploadOf(file), discard: () => undefined });
    };
    input.click();
  });
}

export function discardCachedFiles(): void {}

export async function saveDownload(server: Server, route: Route): Promise<void> {
  const href = URL.createObjectURL(await (await server.transfer(route)).blob());
  Object.assign(document.createElement('a'), { href, download: 'campus-health.zip' }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
