import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import type { ScreenProps } from '@/components/routes';

/** Its gesture libraries are a quarter of the browser's script, so they are a file of their own. */
export async function loadPhotoScreen(): Promise<{ default: ComponentType<ScreenProps<'Photo'>> }> {
  return { default: (await import('@/components/Photos/PhotoScreen')).PhotoScreen };
}

const PhotoScreen = lazy(loadPhotoScreen);

export function LazyPhotoScreen(props: ScreenProps<'Photo'>): ReactElement {
  return (
    <Suspense>
      <PhotoScreen {...props} />
    </Suspense>
  );
}
