import { MenuGroup, MenuRow } from "@/components/Menu";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export function ExplorerLink({ url }: { url: string | null }) {
  const openUrl = useOpenUrl();
  return url ? (
    <MenuGroup>
      <MenuRow
        icon="globe"
        label="View in a block explorer"
        onPress={() => openUrl(url)}
      />
    </MenuGroup>
  ) : null;
}
