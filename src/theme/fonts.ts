import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { Fraunces_400Regular_Italic } from "@expo-google-fonts/fraunces/400Regular_Italic";
import { Fraunces_600SemiBold } from "@expo-google-fonts/fraunces/600SemiBold";

import { typeface } from "./tokens";

export const FONT_FILES = {
  [typeface.display]: Fraunces_600SemiBold,
  [typeface.italic]: Fraunces_400Regular_Italic,
  [typeface.text]: DMSans_400Regular,
  [typeface.strong]: DMSans_600SemiBold,
  [typeface.mono]: DMMono_500Medium,
};
