import { Directory, type File } from 'expo-file-system';

/** Lets the driver choose where a copy goes. Rejects with a code that says CANCEL when they back out. */
export async function saveAs(file: File, _mimeType: string): Promise<void> {
  await file.copy(await Directory.pickDirectoryAsync(), { overwrite: true });
}
