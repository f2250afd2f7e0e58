import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoSource, PickedFile, Pickers } from '../ports';
import { toKeptJpeg } from './jpeg';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  // The native default leaves iPhone photos as HEIC.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(message, { cause });
  };
}

const unreadablePhoto = failWith("That file isn't a photo that the app can read. Try a JPEG or PNG.");

/** One at a time: twenty decoded photos at once would exhaust a phone's memory. */
async function toJpegs(assets: readonly { uri: string }[]): Promise<PickedFile[]> {
  const jpegs: PickedFile[] = [];
  for (const { uri } of assets) jpegs.push(await toKeptJpeg(uri).catch(unreadablePhoto));
  return jpegs;
}

async function launch(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'gallery') {
    const several = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...several }).catch(unreadablePhoto);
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
  pickPhotos: async (source, limit) => toJpegs((await launch(source, limit)).assets ?? []),

  async pickDocument() {
    const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], base64: false }).catch(
      failWith("That file couldn't be opened. Save it to the phone and try again."),
    );
    const [asset] = assets ?? [];
    if (!asset) return [];
    const isPdf = asset.mimeType === 'application/pdf' || /\.pdf$/i.test(asset.name);
    if (isPdf) return [{ uri: asset.uri, mime: 'application/pdf', sizeBytes: asset.size ?? 0 }];
    return [await toKeptJpeg(asset.uri).catch(failWith('Choose a PDF or a screenshot.'))];
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return toJpegs((result && 'assets' in result && result.assets) || []);
  },
};
