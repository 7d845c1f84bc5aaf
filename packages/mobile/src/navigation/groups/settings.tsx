import { DeleteAccountScreen } from "@/features/accountStatus/DeleteAccountScreen";
import { FreezeAccountScreen } from "@/features/accountStatus/FreezeAccountScreen";
import { SettingsScreen } from "@/features/settings/SettingsScreen";

import { RootStack } from "../RootStack";

export type SettingsParamList = {
  Settings: undefined;
  FreezeAccount: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="FreezeAccount" component={FreezeAccountScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
