import X from 'lucide-react-native/icons/x';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import {
  type HostInstance,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/theme';
import { ScrollToFieldContext, useScrollToField } from '@/hooks/useScrollToField';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const SLIDE_DISTANCE = 80;

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the title: a search field. It also makes the sheet full height. */
  toolbar?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

function SheetContent({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField(scrollRef, contentRef);
  useEffect(() => {
    // The keyboard shrinks the scroll view, which can leave the focused input below its edge.
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input: HostInstance | null = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current?.contains(input)) scrollToField(input);
    });
    return () => subscription.remove();
  }, [scrollToField]);
  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={[styles.padded, styles.content]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

/** A bottom sheet. Mount it to open it: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  subtitle,
  onClose,
  toolbar,
  footer,
  children,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    progress.set(withTiming(1, { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Overlay onRequestClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={{ flexGrow: toolbar ? 0 : 1, minHeight: insets.top + 24 }}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.sheet,
              borderColor: colors.border,
              paddingBottom: insets.bottom + SPACING.gutter,
            },
            Boolean(toolbar) && styles.container,
            slideStyle,
          ]}
        >
          <HStack style={styles.padded}>
            <VStack fill gap={2}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
            </VStack>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </HStack>
          {toolbar && <View style={styles.padded}>{toolbar}</View>}
          <SheetContent>{children}</SheetContent>
          {footer && <VStack style={styles.padded}>{footer}</VStack>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: {
    flexShrink: 1,
    gap: 14,
    paddingTop: SPACING.gutter,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.mainCard,
    borderTopRightRadius: RADII.mainCard,
  },
  padded: { paddingHorizontal: SPACING.gutter },
  content: { gap: 14, paddingBottom: 2 },
});
