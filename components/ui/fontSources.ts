import CrimsonTextRegular from '@expo-google-fonts/crimson-text/400Regular/CrimsonText_400Regular.ttf';
import CrimsonTextItalic from '@expo-google-fonts/crimson-text/400Regular_Italic/CrimsonText_400Regular_Italic.ttf';
import CrimsonTextSemiBold from '@expo-google-fonts/crimson-text/600SemiBold/CrimsonText_600SemiBold.ttf';

import MateSmallCaps from '@/assets/fonts/MateSC-Regular.ttf';
import { FONT_FAMILIES } from '@/constants/typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.smallCaps]: MateSmallCaps,
  [FONT_FAMILIES.regular]: CrimsonTextRegular,
  [FONT_FAMILIES.italic]: CrimsonTextItalic,
  [FONT_FAMILIES.semibold]: CrimsonTextSemiBold,
};
