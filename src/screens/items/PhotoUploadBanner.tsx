import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Gem from 'lucide-react-native/icons/gem';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { isItemEditable } from '@/domain/items';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useRow } from '@/hooks/useReplica';
import { useIsOnline, useLocalValue, useWorkspace } from '@/hooks/useWorkspace';
import { PHOTO_ENTRIES, type PhotoEntry } from '@/offline/photoQueue';
import { confirmAction } from '@/stores/feedback';

interface RejectedPhotoBannerProps {
  entry: PhotoEntry;
  linksToItem: boolean;
}

function RejectedPhotoBanner({ entry, linksToItem }: RejectedPhotoBannerProps): ReactElement {
  const workspace = useWorkspace();
  const item = useRow('items', entry.itemId);
  const canManageStock = usePermission('manageStock');
  const [isOpen, setIsOpen] = useState(false);
  const [retryUpload] = useAsyncAction(() => workspace.photoQueue.enqueuePhotos([entry.id]));
  const [removePhoto] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Remove this photo?',
      message: "It was never uploaded, so it can't be brought back.",
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (item && canManageStock && isItemEditable(item)) {
      const photoIds = item.photoIds.filter((id) => id !== entry.id);
      await workspace.submit('update_item', { id: item.id, photoIds });
    }
    await workspace.photoQueue.discardPhotos(({ id }) => id === entry.id);
  });
  return (
    <>
      <Banner
        tone="negative"
        icon={ImageOff}
        title="Photo not uploaded."
        message={entry.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title="Photo not uploaded"
          onClose={() => setIsOpen(false)}
          actions={[
            linksToItem &&
              item !== undefined && {
                label: 'Open piece',
                description: item.name,
                icon: Gem,
                onPress: () => router.push(`/items/${item.id}`),
              },
            { label: 'Try again', icon: RotateCcw, onPress: retryUpload },
            { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: removePhoto },
          ]}
        />
      )}
    </>
  );
}

function QueuedPhotosBanner({ photoCount }: { photoCount: number }): ReactElement {
  const { photoQueue } = useWorkspace();
  const isUploading = useStore(photoQueue.store, (state) => state.isUploading);
  const isOnline = useIsOnline();
  const photos = useFormatter().formatCount(photoCount, 'photo');
  if (!isOnline) {
    const message = `${photos} will upload once you're online.`;
    return <Banner tone="syncing" icon={CloudUpload} message={message} />;
  }
  if (isUploading) {
    return <Banner tone="syncing" icon={CloudUpload} message={`Uploading ${photos}…`} />;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message={`${photos} waiting to upload.`}
      note="Retry"
      onPress={() => void photoQueue.requestUpload()}
    />
  );
}

/** The upload state of one item's photos, or without `itemId` of every photo on this device. */
export function PhotoUploadBanner({ itemId }: { itemId?: string }): ReactElement {
  const [allEntries] = useLocalValue(PHOTO_ENTRIES);
  const entries = allEntries.filter((entry) => itemId === undefined || entry.itemId === itemId);
  const rejectedEntry = entries.find(({ status }) => status === 'rejected');
  const queuedCount = entries.filter(({ status }) => status === 'queued').length;
  return (
    <>
      {rejectedEntry && (
        <RejectedPhotoBanner entry={rejectedEntry} linksToItem={itemId === undefined} />
      )}
      {queuedCount > 0 && <QueuedPhotosBanner photoCount={queuedCount} />}
    </>
  );
}
