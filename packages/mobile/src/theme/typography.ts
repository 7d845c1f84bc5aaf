import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";

export const fontFamilies = {
  display: "BricolageBold",
  regular: "InterRegular",
  medium: "InterMedium",
  semiBold: "InterSemiBold",
};

export const fontSources = {
  [fontFamilies.display]: BricolageGrotesque_700Bold,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semiBold]: Inter_600SemiBold,
};

const { display, regular, medium, semiBold } = fontFamilies;

/** Set people's names in an Inter variant: it has the Yoruba, Igbo and Hausa letters. */
export const textVariants = {
  display: { fontFamily: display, fontSize: 42, lineHeight: 48 },
  title: { fontFamily: display, fontSize: 30, lineHeight: 34 },
  amount: { fontFamily: display, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: display, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  labelStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof textVariants;

/** How far each kind of text follows the phone's text size setting. */
export const maxFontScales = {
  body: 2,
  /** `prominent` limits buttons, banners and display text, which is large already. */
  prominent: 1.5,
  /** `inline` limits text that shares one line with other controls. */
  inline: 1.3,
};
