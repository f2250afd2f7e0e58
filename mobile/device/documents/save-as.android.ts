import { saveDocuments } from '@react-native-documents/picker';
import type { File } from 'expo-file-system';

/** The system's "Save" dialog. Its folder picker would refuse Downloads from Android 11 on. */
export async function saveAs(file: File, mimeType: string): Promise<void> {
  const [{ error }] = await saveDocuments({ sourceUris: [file.uri], fileName: file.name, mimeType });
  if (error) throw new Error('The file could not be saved there. Try another folder.', { cause: error });
}
