import { ask } from '@/components/ui/Dialog';
import { useAccount } from '@/stores/hooks';

export function useAddPhotos(stopId: string): () => Promise<void> {
  const { attachments } = useAccount();
  return async () => {
    const source = await ask({
      title: 'Add a BOL photo',
      message: 'Get the whole page in, with the signed in and out times.',
      choices: [
        { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
        { value: 'gallery', label: 'Choose from gallery', icon: 'images-outline', kind: 'secondary' },
      ],
    });
    if (source) await attachments.add(stopId, 'bol', source);
  };
}
