import { Linking } from "react-native";

import { useCopyText } from "./useCopyText";

/** Returns a function that opens `url` in another app, or copies `text` if none can open it. */
export function useOpenUrl() {
  const copyText = useCopyText();
  return (url: string, { label = "Link", text = url } = {}) =>
    Linking.openURL(url).catch(() => copyText(label, text));
}
