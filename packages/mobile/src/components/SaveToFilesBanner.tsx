import { Platform } from "react-native";

import { Banner } from "./Banner";

/** Shows only on iOS, whose document picker does not list the photo library. */
export function SaveToFilesBanner() {
  return Platform.OS === "ios" ? (
    <Banner
      tone="info"
      icon="image"
      title="Is it in Photos?"
      message="Open it there, tap Share, then Save to Files. You can then choose it here."
    />
  ) : null;
}
