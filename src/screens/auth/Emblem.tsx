import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgId } from '@/components/Gradient';

/** A solitaire ring that forms the "g" of gram. The app icon's source is assets/emblem.svg. */
export function Emblem({ size }: { size: number }): ReactElement {
  const id = useSvgId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={id} x1="30" y1="30" x2="72" y2="96" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor="#fbe9b7" />
          <Stop offset="0.5" stopColor="#ecc879" />
          <Stop offset="1" stopColor="#c8922b" />
        </LinearGradient>
      </Defs>
      <Path
        d="M68 52A18 18 0 0 0 32 52A18 18 0 0 0 68 52M68 34V74A18 18 0 0 1 34.4 83"
        fill="none"
        stroke={`url(#${id})`}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M41 5H59L66 13.5L50 30L34 13.5Z" fill="#a78bfa" />
      <Path d="M41 5H59L56.5 13.5H43.5Z" fill="#f3efff" />
      <Path d="M41 5L43.5 13.5H34ZM43.5 13.5H56.5L50 30Z" fill="#d6cbfe" />
      <Path d="M56.5 13.5H66L50 30Z" fill="#8b5cf6" />
    </Svg>
  );
}
