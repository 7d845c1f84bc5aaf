import { DeleteAccountScreen } from "@/features/account/accountStatus/DeleteAccountScreen";
import { FreezeAccountScreen } from "@/features/account/accountStatus/FreezeAccountScreen";
import { SettingsScreen } from "@/features/account/settings/SettingsScreen";
import { AboutScreen } from "@/features/wallet/about/AboutScreen";
import { ConsentScreen } from "@/features/wallet/about/ConsentScreen";
import { RootStack } from "@/navigation/RootStack";

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="FreezeAccount" component={FreezeAccountScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="Consent" component={ConsentScreen} />
  </RootStack.Group>
);
