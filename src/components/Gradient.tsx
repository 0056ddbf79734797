import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const GLOW_HEIGHT = 420;

/** An id that is valid inside `url(#…)`, which React's own ids are not. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}

/** Fills its parent, which clips it to its own corners with `overflow: 'hidden'`. */
export function GradientFill({ from, to }: { from: string; to: string }): ReactElement {
  const id = useSvgId();
  return (
    <View style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

/** The light behind a screen's title. */
export function TitleGlow(): ReactElement {
  const id = useSvgId();
  const { colors } = useTheme();
  return (
    <View style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx="14" cy="4" r="92" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={0.34} />
            <Stop offset="0.5" stopColor={colors.glow} stopOpacity={0.13} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    pointerEvents: 'none',
  },
});
