import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './Button';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

/** A longer title is set smaller, so that two lines hold a 60-character name. */
const LONG_TITLE_LENGTH = 18;

/** False in a root screen that has no tab for the member's role, so it needs a back button. */
export const HasTabContext = createContext(true);

export interface ScreenHeaderProps {
  title: string;
  /** The small uppercase line above the title. */
  label?: string;
  /** A `Badge` at the end of the label's line. */
  labelAccessory?: ReactNode;
  /** A tab's own screen: a larger title, no back button, and the tab bar below. */
  isRoot?: boolean;
  /** `IconButton`s or an `ActionMenu`. */
  actions?: ReactNode;
}

/** A screen opened by a deep link has nothing behind it, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, label, labelAccessory, isRoot, actions } = props;
  const hasBackButton = !use(HasTabContext) || !isRoot;
  const standardVariant = hasBackButton ? 'stackTitle' : 'pageTitle';
  const variant = title.length > LONG_TITLE_LENGTH ? 'heading' : standardVariant;
  return (
    <HStack gap={SPACING.section} style={styles.header}>
      {hasBackButton && <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />}
      <VStack fill gap={hasBackButton ? 0 : 2}>
        {label ? (
          <HStack>
            <VStack fill>
              <Text variant="label" numberOfLines={2}>
                {label}
              </Text>
            </VStack>
            {labelAccessory}
          </HStack>
        ) : null}
        <Text variant={variant} role="heading" aria-label={title} numberOfLines={2}>
          {title}
          <Text variant={variant} color="gold">
            .
          </Text>
        </Text>
      </VStack>
      {actions && <HStack>{actions}</HStack>}
    </HStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.section, paddingBottom: 10 },
});
