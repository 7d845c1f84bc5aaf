import { RootStack } from "../RootStack";

export type SettingsParamList = { Settings: undefined };

export const settingsScreens = <RootStack.Group>{null}</RootStack.Group>;
