import { Appearance as NativeAppearance } from "react-native";

export type Appearance = {
  /** Sets the scheme of what the system draws: the keyboard, dialogs and scroll bars. */
  setColorScheme: (scheme: "system" | "light" | "dark") => void;
};

export const nativeAppearance: Appearance = {
  setColorScheme: (scheme) =>
    NativeAppearance.setColorScheme(
      scheme === "system" ? "unspecified" : scheme,
    ),
};
