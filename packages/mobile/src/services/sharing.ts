import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export type Sharing = {
  shareText: (message: string) => Promise<void>;
  shareFile: (file: {
    name: string;
    mimeType: string;
    contents: string | Uint8Array<ArrayBuffer>;
  }) => Promise<void>;
};

// expo-file-system leaves these unencoded in a file's URI, which java.net.URI rejects on Android.
const UNENCODED_CHARACTER_PATTERN = /[[\]^|]/g;

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, contents }) {
    const file = new File(
      Paths.cache,
      name.replace(UNENCODED_CHARACTER_PATTERN, "_"),
    );
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
