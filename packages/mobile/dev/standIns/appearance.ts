import type { Appearance } from "@/services/appearance";

export const browserAppearance: Appearance = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme =
      scheme === "system" ? "light dark" : scheme;
  },
};
