import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';

/** By the family name that styles use. */
export const fonts = {
  Feather,
  'latin-serif': CormorantGaramond_600SemiBold,
  'latin-regular': Inter_400Regular,
  'latin-strong': Inter_600SemiBold,
  'arabic-serif': Amiri_700Bold,
  'arabic-regular': IBMPlexSansArabic_400Regular,
  'arabic-strong': IBMPlexSansArabic_600SemiBold,
};
export type FontName = keyof typeof fonts;
