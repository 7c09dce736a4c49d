import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';

// Each weight is its own family: a fontWeight on a custom face is synthesized on Android.
export const FONT_ASSETS = {
  BebasNeue_400Regular,
  DMSans_400Regular,
  DMSans_500Medium,
  JetBrainsMono_400Regular,
};
