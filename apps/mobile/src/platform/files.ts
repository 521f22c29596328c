import { ApiError, UNREACHABLE, type Route } from '@campus/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Server } from './network';

export type Target = ReturnType<Server['request']>;

export interface PickedFile {
  name: string;
  size: number;
  /** Streams the file. Gives the server's answer, whatever its status. */
  send: (target: Target, onProgress: (share: number) => void) => Promise<{ status: number; body: string }>;
  discard: () => void;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    send: ({ url, headers }, onProgress) =>
      file
        .upload(url, {
          headers,
          httpMethod: 'POST',
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        })
        .catch(() => {
          throw new ApiError(0, UNREACHABLE, 'The upload did not arrive.');
        }),
    discard: () => file.exists && file.delete(),
  };
}

/** On Android the share sheet returns before the other app has read the file, so it stays until the next share or sign-out. */
const sharedFile = (name: string): File => new File(Paths.cache, name);
const [DOWNLOAD, SUMMARY] = ['campus-health.zip', 'campus-health-summary.pdf'];

export function discardSharedFiles(): void {
  for (const file of [DOWNLOAD, SUMMARY].map(sharedFile)) if (file.exists) file.delete();
}

export async function saveDownload(server: Server, route: Route): Promise<void> {
  const response = await server.transfer(route);
  await sharedFile(DOWNLOAD).write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(sharedFile(DOWNLOAD).uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

export async function printPage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: { top: 40, bottom: 40, left: 32, right: 32 } });
  discardSharedFiles();
  await new File(uri).move(sharedFile(SUMMARY));
  await shareAsync(sharedFile(SUMMARY).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
