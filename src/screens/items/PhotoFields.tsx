import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Section } from '@/components/Card';
import { Icon, type IconGlyph } from '@/components/Icon';
import { CameraDeniedPrompt } from '@/components/ScannerPanel';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HEIGHTS, RADII } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDevicePermission } from '@/hooks/useDevicePermission';
import { useTheme } from '@/hooks/useTheme';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';
import type { PhotoSource } from '@/services/deviceServices';

import type { ItemForm } from './useItemForm';

const MAX_PHOTO_COUNT = 6;
/** Four fit across a screen that is 360 wide. */
const TILE_SIZE = 76;

interface SourceButtonProps {
  icon: IconGlyph;
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

function SourceButton({ icon, label, isLoading, onPress }: SourceButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.source, { borderColor: colors.border, backgroundColor: colors.card }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon glyph={icon} color="accent" size={18} />
      )}
      <Text variant="captionBold" style={styles.sourceLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PhotoFields({ form }: { form: ItemForm }): ReactElement {
  const { colors } = useTheme();
  const { photoQueue, options } = useWorkspace();
  const camera = useDevicePermission('camera');
  const [itemId, category, photoIds] = useWatch({
    control: form.control,
    name: ['id', 'category', 'photoIds'],
  });

  function updatePhotoIds(update: (currentIds: string[]) => string[]): void {
    form.setValue('photoIds', update(form.getValues('photoIds')), { shouldDirty: true });
  }

  const [addPhotos, isAdding] = useAsyncAction(async (source: PhotoSource) => {
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') return;
    const { pickPhotos } = options.services.photoFiles;
    for (const uri of await pickPhotos(source, MAX_PHOTO_COUNT - photoIds.length)) {
      const photoId = await photoQueue.addDraft(itemId, uri);
      updatePhotoIds((currentIds) => [...currentIds, photoId]);
    }
  });

  const isCameraDenied = camera.state === 'denied';
  const canAdd = camera.state !== undefined && !isCameraDenied && photoIds.length < MAX_PHOTO_COUNT;
  return (
    <Section
      title="Photos"
      accessory={<Text variant="label">{`${photoIds.length} of ${MAX_PHOTO_COUNT}`}</Text>}
    >
      {photoIds.length > 0 && (
        <HStack wrap>
          {photoIds.map((photoId, index) => (
            <View key={photoId}>
              <ItemThumbnail item={{ category, photoIds: [photoId] }} size={TILE_SIZE} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => updatePhotoIds((ids) => ids.filter((id) => id !== photoId))}
                style={styles.remove}
              >
                <View style={[styles.removeMark, { backgroundColor: colors.camera }]}>
                  <Icon glyph={X} color="onPrimary" size={14} />
                </View>
              </Touchable>
            </View>
          ))}
        </HStack>
      )}
      {canAdd && (
        <HStack align="stretch">
          <SourceButton
            icon={Camera}
            label="Take photo"
            isLoading={isAdding}
            onPress={() => addPhotos('camera')}
          />
          <SourceButton
            icon={Images}
            label="From library"
            isLoading={isAdding}
            onPress={() => addPhotos('library')}
          />
        </HStack>
      )}
      {isCameraDenied && (
        <CameraDeniedPrompt message="Open Settings to add photos and scan tags." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.field,
  },
  sourceLabel: { flexShrink: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeMark: { padding: 4, borderRadius: RADII.round },
});
