import type { AttachmentKind } from '@detention/core';
import { ask } from '@/components/ui/Dialog';
import { useAccount } from '@/stores/hooks';

const QUESTIONS = {
  bol: { title: 'Add a BOL photo', message: 'Get the whole page in, with the signed in and out times.' },
  rateCon: { title: 'Add the rate confirmation' },
  receipt: { title: 'Add a receipt' },
};

export function useAddPhotos(stopId: string, kind: Exclude<AttachmentKind, 'eld'> = 'bol'): () => Promise<void> {
  const { attachments } = useAccount();
  return async () => {
    const source = await ask({
      ...QUESTIONS[kind],
      choices: [
        { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
        { value: 'gallery', label: 'Choose from gallery', icon: 'images-outline', kind: 'secondary' },
        { value: 'document', label: 'Choose a PDF', icon: 'document-outline', kind: 'secondary' },
      ],
    });
    if (source) await attachments.add(stopId, kind, source);
  };
}
