import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { FeedbackHost } from '@/components/FeedbackHost';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { type Runtime, useRuntime, useSessionState } from '@/hooks/useRuntime';
import { ThemeContext } from '@/hooks/useTheme';
import { FONT_FILES } from '@/services/fontFiles';

async function loadStartupData({ session, preferences }: Runtime): Promise<true> {
  const isRestored = session.store.getState().status !== 'loading';
  await Promise.all([
    loadFonts(FONT_FILES),
    preferences.loadPreferences(),
    isRestored || session.restoreSession(),
  ]);
  return true;
}

export function RootLayout(): ReactElement | null {
  const runtime = useRuntime();
  const { status } = useSessionState();
  const systemScheme = useColorScheme();
  const themePreference = useStore(runtime.preferences.store, (state) => state.theme);
  const { isSuccess: isReady } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadStartupData(runtime),
    staleTime: Infinity,
    throwOnError: true,
  });
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  // Sign-in is always dark.
  const theme = scheme === 'dark' || status === 'signed_out' ? DARK_THEME : LIGHT_THEME;
  // Navigators paint this behind each screen, and between screens during a transition.
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: { ...DefaultTheme.colors, background: theme.colors.page },
  };
  return (
    <ThemeContext value={theme}>
      <KeyboardProvider>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <ThemeProvider value={navigationTheme}>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={status === 'signed_in'}>
              <Stack.Screen name="(workspace)" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'needs_setup'}>
              <Stack.Screen name="setup" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'signed_out'}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
        <FeedbackHost />
      </KeyboardProvider>
    </ThemeContext>
  );
}
