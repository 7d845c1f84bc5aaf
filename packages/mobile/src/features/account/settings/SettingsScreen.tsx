import { Monogram } from "@/components/Badge";
import { OfflineBanner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { formatPhone } from "@/utils/phone";

import { AppearanceRow } from "./AppearanceRow";
import { BiometricsRow } from "./BiometricsRow";
import { IdentityCard } from "./IdentityCard";
import { SignOutRow } from "./SignOutRow";
import { WalletSettings } from "./WalletSettings";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { legalName, phone, status } = useProfile();

  return (
    <Screen title="Settings" gap="md">
      <OfflineBanner message="Some settings can’t be changed until you reconnect." />
      <ListRow
        leading={<Monogram name={legalName} tone="accent" />}
        title={legalName ?? formatPhone(phone)}
        subtitle={legalName ? formatPhone(phone) : "Your profile"}
        hasChevron
        onPress={() => navigation.navigate("Profile")}
      />
      <IdentityCard />
      <WalletSettings />
      <MenuGroup>
        <MenuRow
          icon="keypad"
          label="Change PIN"
          onPress={() => navigation.navigate("ChangePin")}
        />
        <MenuRow
          icon="lock"
          label="Passkeys and devices"
          onPress={() => navigation.navigate("Devices")}
        />
        <BiometricsRow />
        <MenuRow
          icon="bell"
          label="Notifications"
          onPress={() => navigation.navigate("NotificationSettings")}
        />
        <AppearanceRow />
        <MenuRow
          icon="messageCircle"
          label="Support"
          onPress={() => navigation.navigate("Support")}
        />
        <MenuRow
          icon="info"
          label="About"
          onPress={() => navigation.navigate("About")}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="alertTriangle"
          label="Freeze my account"
          value={status === "frozen" ? "Frozen" : undefined}
          onPress={() => navigation.navigate("FreezeAccount")}
        />
        <MenuRow
          icon="trash"
          label="Delete my account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
        <SignOutRow />
      </MenuGroup>
    </Screen>
  );
}
