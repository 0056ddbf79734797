import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
  useRef,
  useState,
} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { ScrollToFieldContext, useScrollToField } from '@/hooks/useScrollToField';
import { useTheme } from '@/hooks/useTheme';
import { WorkspaceContext } from '@/hooks/useWorkspace';

import { TitleGlow } from './Gradient';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { VStack } from './Stack';
import { SyncBanner } from './SyncBanner';

/** The space below a focused input's caret, for the rest of its frame and its error. */
const FIELD_CLEARANCE = 48;

/** The page colour and the glow, below the status bar. */
export function Page({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <TitleGlow />
      {children}
    </View>
  );
}

export interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the header: a search field, chips, a scanner. */
  toolbar?: ReactNode;
  /** Pinned at the bottom: the screen's actions. */
  footer?: ReactNode;
  /** Keeps the footer above the keyboard, and turns off pull-to-refresh. */
  isForm?: boolean;
}

/** The parts of a screen that do not scroll. Its child is the one scrolling view. */
export function ScreenFrame({
  toolbar,
  footer,
  isForm,
  onFooterLayout,
  children,
  ...header
}: PropsWithChildren<ScreenProps & { onFooterLayout?: ViewProps['onLayout'] }>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSignedIn = use(WorkspaceContext) !== null;
  const hasTabBar = header.isRoot && isSignedIn;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <Page>
      <ScreenHeader {...header} />
      {isSignedIn && <SyncBanner />}
      {toolbar && <VStack style={styles.toolbar}>{toolbar}</VStack>}
      {children}
      {footer && (
        <KeyboardStickyView enabled={Boolean(isForm)} offset={{ opened: bottomInset }}>
          <VStack
            gap={10}
            onLayout={onFooterLayout}
            style={[
              styles.footer,
              {
                backgroundColor: colors.bar,
                borderColor: colors.divider,
                paddingBottom: bottomInset + SPACING.section,
              },
            ]}
          >
            {footer}
          </VStack>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

/** The padding below the last card, which clears the home bar when nothing else does. */
export function useContentBottomPadding({ footer, isRoot }: ScreenProps): number {
  const insets = useSafeAreaInsets();
  return SPACING.gutter + (footer || isRoot ? 0 : insets.bottom);
}

export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const workspace = use(WorkspaceContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!workspace) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void workspace.scheduler.requestSync().then(() => setIsRefreshing(false));
      }}
    />
  );
}

/** A screen whose children scroll, stacked with the standard gap. */
export function Screen({ children, ...props }: PropsWithChildren<ScreenProps>): ReactElement {
  const paddingBottom = useContentBottomPadding(props);
  const refreshControl = useSyncRefreshControl();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField(scrollRef, contentRef);
  return (
    <ScreenFrame
      {...props}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        // A form's footer sits on top of the keyboard.
        bottomOffset={FIELD_CLEARANCE + (props.isForm ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={props.isForm ? undefined : refreshControl}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  toolbar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.section },
  content: { flexGrow: 1, gap: SPACING.section, paddingHorizontal: SPACING.gutter, paddingTop: 2 },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: 14,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.mainCard,
    borderTopRightRadius: RADII.mainCard,
  },
});
