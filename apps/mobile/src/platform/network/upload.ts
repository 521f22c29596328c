import { unreachable } from '@campus/contract';
import { HOUR } from '@campus/domain/time';
import type { Server } from './server';

/** Gives the server's answer, whatever its status. */
export type Upload = (
  target: ReturnType<Server['request']>,
  onProgress: (share: number) => void,
) => Promise<{ status: number; body: string }>;

/** `fetch` reports no progress, and Expo's uploader gives up after a minute, sooner than a large export is read. */
export const uploadOf =
  (file: Blob | { uri: string }): Upload =>
  ({ url, headers }, onProgress) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.timeout = 6 * HOUR;
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.ontimeout = () => reject(unreachable());
      // React Native also takes a file's address as the body.
      request.send(file as Blob);
    });
