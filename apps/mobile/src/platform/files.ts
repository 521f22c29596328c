import type { Route } from '@campus/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Server } from './network';
import { uploadOf, type Upload } from './network/upload';

export interface PickedFile {
  name: string;
  size: number;
  send: Upload;
  discard: () => void;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    send: uploadOf({ uri: asset.uri }),
    discard: () => file.exists && file.delete(),
  };
}

/** Health data lies in these in the clear. The first two are the picker's and the printer's own. */
const CACHE_FOLDERS = ['DocumentPicker', 'Print', 'Shared'];

/** Call at each start too, since a phone can end the app before a screen has cleaned up. */
export function discardCachedFiles(): void {
  for (const name of CACHE_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** On Android the share sheet returns before the other app has read the file, so it is not deleted afterwards. */
function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, 'Shared');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  if (file.exists) file.delete();
  return file;
}

export async function saveDownload(server: Server, route: Route): Promise<void> {
  const response = await server.transfer(route);
  const file = fileToShare('campus-health.zip');
  await file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
}

/** In points. The library's default is US Letter. */
const A4 = { width: 595, height: 842 };
const LETTER_REGIONS = ['US', 'CA', 'MX'];

export async function printPage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    margins: { top: 40, bottom: 40, left: 32, right: 32 },
    ...(!LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') && A4),
  });
  const file = fileToShare('campus-health-summary.pdf');
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
