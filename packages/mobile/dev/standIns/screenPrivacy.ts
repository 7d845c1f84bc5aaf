import type { ScreenPrivacy } from "@/services/screenPrivacy";

export const unavailableScreenPrivacy: ScreenPrivacy = {
  enableCover: () => Promise.resolve(),
  disableCover: () => Promise.resolve(),
};
