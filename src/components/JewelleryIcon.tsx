import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const RING = 'M6 15.5a6 6 0 1 0 12 0a6 6 0 1 0-12 0M12 9.5 8.5 5.2 10 2.8h4l1.5 2.4zM8.5 5.2h7';
const EARRINGS =
  'M7 6.5a1.4 1.4 0 1 1 1.4-1.4M7 6.5v4M3 16.5c0-3.6 1.6-6 4-6s4 2.4 4 6zM7 19.3v.4M17 6.5a1.4 1.4 0 1 1 1.4-1.4M17 6.5v4M13 16.5c0-3.6 1.6-6 4-6s4 2.4 4 6zM17 19.3v.4';
const NECKLACE = 'M4.5 3c0 6.5 3 10 7.5 12c4.5-2 7.5-5.5 7.5-12M12 15l2.4 3.2L12 21.5l-2.4-3.3z';
const BANGLE = 'M3 10.5a9 4.5 0 1 0 18 0a9 4.5 0 1 0-18 0M3 10.5v3c0 2.5 4 4.5 9 4.5s9-2 9-4.5v-3';
const COIN = 'M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0M12 7.5l3 4.5-3 4.5L9 12z';
const GEM = 'M7 4h10l4 5.5L12 20 3 9.5zM3 9.5h18M12 20 8.5 9.5 12 4l3.5 5.5z';

/** Categories are free text, so the drawing is chosen by keyword. The first match wins. */
const PATH_BY_KEYWORD: [RegExp, string][] = [
  [/ear|stud|jhumk|hoop/i, EARRINGS],
  [/ring|band/i, RING],
  [/neck|chain|pendant|locket|choker/i, NECKLACE],
  [/bangle|bracelet|anklet|kada|cuff/i, BANGLE],
  [/coin|bar|bullion/i, COIN],
];

/** The drawing that stands in for an item's photo. */
export function JewelleryIcon({
  category,
  size,
}: {
  category: string;
  size: number;
}): ReactElement {
  const { colors } = useTheme();
  const path = PATH_BY_KEYWORD.find(([keyword]) => keyword.test(category))?.[1] ?? GEM;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={colors.gold}
        strokeWidth={size > 48 ? 0.7 : 1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
