import { Linking } from "react-native";

import { MenuGroup, MenuRow } from "@/components/Menu";

export function ExplorerLink({ url }: { url: string | null }) {
  return url ? (
    <MenuGroup>
      <MenuRow
        icon="globe"
        label="View in a block explorer"
        onPress={() => Linking.openURL(url)}
      />
    </MenuGroup>
  ) : null;
}
