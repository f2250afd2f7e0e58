// Importing this puts a fake in place of each native package. They copy documented behaviour, quirks included.
import { randomUUID } from 'node:crypto';
import { disk, fakeFileSystem, fakeImageManipulator } from './fake-files';
import { fakeLocation, fakeTaskManager } from './fake-location';
import { fakeNotifications } from './fake-notifications';
import { fakeKeyValueStore, fakeSecureStore, fakeSqlite } from './fake-storage';
import { fakeNotifyKit, fakeWidgets } from './fake-timers';
import { answerFor, phone, prompt } from './phone';

export const natives = {
  'expo-location': fakeLocation,
  'expo-task-manager': fakeTaskManager,
  'expo-notifications': fakeNotifications,
  'expo-widgets': fakeWidgets,
  '@expo/ui/swift-ui': {},
  '@expo/ui/swift-ui/modifiers': {},
  'react-native-notify-kit': fakeNotifyKit,
  'expo-device': { getUptimeAsync: async () => Date.now() - phone.bootedMs },
  'expo-sqlite': fakeSqlite,
  'expo-sqlite/kv-store': fakeKeyValueStore,
  'expo-secure-store': fakeSecureStore,
  'expo-file-system': fakeFileSystem,
  'expo-image-manipulator': fakeImageManipulator,
  'expo-image-picker': {
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
    CameraType: { back: 'back' },
    async requestCameraPermissionsAsync() {
      prompt('camera');
      return answerFor('camera');
    },
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(async (): Promise<object | null> => null),
  },
  'expo-document-picker': { getDocumentAsync: jest.fn() },
  'expo-print': {
    printToFileAsync: jest.fn(async ({ html }: { html: string }) => {
      const uri = `file:///Caches/Print/${randomUUID()}.pdf`;
      disk.set(uri, `PDF of ${html}`);
      return { uri };
    }),
  },
  '@react-native-documents/picker': {
    saveDocuments: jest.fn(async ({ sourceUris, fileName }: { sourceUris: string[]; fileName: string }) => {
      const uri = `content://downloads/${fileName}`;
      disk.set(uri, disk.get(sourceUris[0])!);
      return [{ uri, name: fileName, error: null as string | null }];
    }),
  },
  'expo-sharing': { shareAsync: jest.fn() },
  'expo-crypto': { randomUUID },
  'expo-haptics': { NotificationFeedbackType: {}, notificationAsync: async () => undefined },
  'expo-constants': { expoConfig: {} as object },
  '@react-native-community/netinfo': { configure: jest.fn(), addEventListener: () => () => undefined },
};

for (const [name, fake] of Object.entries(natives)) jest.doMock(name, () => fake);
