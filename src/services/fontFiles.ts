import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';

/** The bundled fonts, by the family names in `FONTS`. */
export const FONT_FILES = {
  DMSans_400Regular,
  DMSans_700Bold,
  DMSans_800ExtraBold,
  DMMono_500Medium,
  InstrumentSerif_400Regular,
};
