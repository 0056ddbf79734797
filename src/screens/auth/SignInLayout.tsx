import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** The code has its own screen, so that the system's back action returns to the e-mail field. */
export function SignInLayout(): ReactElement {
  const contentStyle = { backgroundColor: useTheme().colors.page };
  return <Stack screenOptions={{ headerShown: false, animation: 'fade', contentStyle }} />;
}
