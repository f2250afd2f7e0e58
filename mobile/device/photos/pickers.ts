import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoSource, Picked, PickedFile, Pickers } from '../ports';
import { toKeptJpeg } from './jpeg';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // The native default leaves iPhone photos as HEIC.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const UNREADABLE = {
  code: 'file_damaged',
  message: "That file is empty, or isn't one that the app can read. Try a JPEG, PNG or PDF.",
};

function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(message, { cause });
  };
}

const unopened = failWith("That file couldn't be opened. Save it to the phone and try again.");

interface Asset {
  uri: string;
  name?: string;
  mimeType?: string;
  size?: number;
}

async function read({ uri, name = '', mimeType, size }: Asset): Promise<PickedFile> {
  if (mimeType !== 'application/pdf' && !/\.pdf$/i.test(name)) return toKeptJpeg(uri);
  // Some of Android's file providers give no size.
  return { uri, mime: 'application/pdf', sizeBytes: size ?? (await (await fetch(uri)).blob()).size };
}

/** One at a time: twenty decoded photos at once would exhaust a phone's memory. */
async function readAll(assets: readonly Asset[] | null): Promise<Picked[]> {
  const files: Picked[] = [];
  for (const asset of assets ?? []) files.push(await read(asset).catch(() => UNREADABLE));
  return files;
}

async function pickFiles(type: string[]): Promise<Picked[]> {
  return readAll((await getDocumentAsync({ type, multiple: true, base64: false }).catch(unopened)).assets);
}

async function launch(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'gallery') {
    const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...several }).catch(unopened);
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Error('The camera is off for this app. Allow it in Settings, or choose a photo from the gallery.');
  }
  return ImagePicker.launchCameraAsync({ ...PHOTO_OPTIONS, cameraType: ImagePicker.CameraType.back }).catch(
    failWith("The camera didn't give a photo. Try again, or choose one from the gallery."),
  );
}

export const pickers: Pickers = {
  // A picker may ignore the limit. The caller then refuses the extra photos aloud.
  async pickPhotos(source, limit) {
    // In a browser the image picker drops a whole pick for one file that is no picture.
    if (source === 'gallery' && Platform.OS === 'web') return pickFiles(['image/*']);
    return readAll((await launch(source, limit)).assets);
  },

  pickDocument: () => pickFiles(['application/pdf', 'image/*']),

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return readAll(result && 'assets' in result ? result.assets : null);
  },
};
