import type { OperatorResponse } from "@canji/api-client";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export function LegalLinks({ operator }: { operator: OperatorResponse }) {
  const openUrl = useOpenUrl();
  return (
    <MenuGroup>
      <MenuRow
        icon="fileText"
        label="Terms of use"
        onPress={() => openUrl(operator.termsUrl)}
      />
      <MenuRow
        icon="shield"
        label="Privacy notice"
        onPress={() => openUrl(operator.privacyUrl)}
      />
    </MenuGroup>
  );
}
