import { GolosText_400Regular } from '@expo-google-fonts/golos-text/400Regular';
import { GolosText_500Medium } from '@expo-google-fonts/golos-text/500Medium';
import { GolosText_600SemiBold } from '@expo-google-fonts/golos-text/600SemiBold';
import { font } from './tokens';

export const fontFiles = {
  [font.regular]: GolosText_400Regular,
  [font.medium]: GolosText_500Medium,
  [font.semibold]: GolosText_600SemiBold,
};
