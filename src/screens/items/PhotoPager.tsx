import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { HStack } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { ItemPhoto } from '@/screens/shared/ItemPhoto';

interface PhotoPagerProps {
  photoIds: readonly string[];
  contentFit: 'cover' | 'contain';
  initialIndex?: number;
  onPressPhoto: (index: number) => void;
}

/** Fills its parent with one photo at a time, and moves between them by swiping. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const { photoIds, contentFit, initialIndex = 0, onPressPhoto } = props;
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          if (width > 0) setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width));
        }}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: currentIndex * width, animated: false })
        }
      >
        {photoIds.map((photoId, index) => (
          <Pressable
            key={photoId}
            role="button"
            aria-label={`Photo ${index + 1} of ${photoIds.length}`}
            onPress={() => onPressPhoto(index)}
            style={[styles.page, { width }]}
          >
            {/* The thumbnail is often cached from the list, so it shows offline and while loading. */}
            <ItemPhoto photoId={photoId} size="thumbnail" contentFit={contentFit} />
            <ItemPhoto photoId={photoId} size="full" contentFit={contentFit} />
          </Pressable>
        ))}
      </ScrollView>
      {photoIds.length > 1 && (
        <HStack gap={5} aria-hidden style={[styles.dots, { backgroundColor: colors.camera }]}>
          {photoIds.map((photoId, index) => (
            <View
              key={photoId}
              style={[
                styles.dot,
                { backgroundColor: colors.onPrimary, opacity: index === currentIndex ? 1 : 0.4 },
              ]}
            />
          ))}
        </HStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, height: '100%' },
  dots: {
    position: 'absolute',
    bottom: SPACING.section,
    alignSelf: 'center',
    padding: 6,
    borderRadius: RADII.round,
    opacity: 0.8,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
});
