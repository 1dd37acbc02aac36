import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { assertBackupSize } from '@/lib/backup/backup-file';

const MIME_TYPE = 'application/json';
const EXPORT_DIRECTORY = 'backups';

function downloadFile(fileName: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], { type: MIME_TYPE }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Deletes the cached copy of the last export, which outlives the share sheet because its receiver reads it later. */
export function deleteCachedBackup(): void {
  if (Platform.OS === 'web') return;
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  if (directory.exists) directory.delete();
}

/**
 * Opens the share sheet on a phone, and downloads the file in a browser. On iOS the promise stays pending when the
 * user selects a destination and then cancels.
 */
export async function shareBackupFile(fileName: string, text: string): Promise<void> {
  if (Platform.OS === 'web') return downloadFile(fileName, text);
  deleteCachedBackup();
  const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
}

/** Opens the file picker and returns the text of the file, or undefined when the user cancels. */
export async function pickBackupFile(): Promise<string | undefined> {
  // Any type is selectable, since messaging apps may save JSON as application/octet-stream.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  // A browser provides `file`; a phone provides the `uri` of a copy in the cache directory.
  const file = asset.file ?? new File(asset.uri);
  try {
    assertBackupSize(file.size);
    return await file.text();
  } finally {
    if ('delete' in file) file.delete();
  }
}
