import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline, useLocalValue, useWorkspace } from '@/hooks/useWorkspace';
import { PHOTO_ENTRIES } from '@/offline/photoQueue';
import { calculateRetryDelayMs } from '@/offline/retryDelay';

interface ItemPhotoProps {
  photoId: string;
  size: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
}

/** The file on this device until it has been uploaded, and the server's copy afterwards. */
function usePhotoSource({ photoId, size }: ItemPhotoProps): ImageSource | undefined {
  const { services, apiUrl, token } = useWorkspace().options;
  const [entries] = useLocalValue(PHOTO_ENTRIES);
  const isLocal = entries.some(({ id }) => id === photoId);
  const { data: localUri } = useQuery({
    queryKey: ['photoUri', photoId],
    queryFn: () => services.photoFiles.getPhotoUri(photoId),
    enabled: isLocal,
    staleTime: Infinity,
  });
  return useMemo(() => {
    if (isLocal) return localUri === undefined ? undefined : { uri: localUri };
    return {
      uri: `${apiUrl}/photos/${photoId}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [isLocal, localUri, apiUrl, token, photoId, size]);
}

/**
 * Fills its parent, and leaves what is beneath it visible until the photo loads. A failed load is
 * retried, because an item can sync before the other client has uploaded its photo.
 */
export function ItemPhoto(props: ItemPhotoProps): ReactElement | null {
  const source = usePhotoSource(props);
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState({ uri: '', count: 0, isWaiting: false });
  const isWaiting = failure.isWaiting && failure.uri === source?.uri;
  useEffect(() => {
    if (!isWaiting || !isOnline) return undefined;
    const retryLoad = (): void => setFailure({ ...failure, isWaiting: false });
    const timer = setTimeout(retryLoad, calculateRetryDelayMs(failure.count));
    return () => clearTimeout(timer);
  }, [isWaiting, isOnline, failure]);

  if (!source || isWaiting) return null;
  const { uri = '' } = source;
  return (
    <Image
      source={source}
      recyclingKey={props.photoId}
      cachePolicy={source.headers ? 'memory-disk' : 'memory'}
      contentFit={props.contentFit ?? 'cover'}
      onError={() =>
        setFailure({ uri, count: failure.uri === uri ? failure.count + 1 : 1, isWaiting: true })
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
