import { RootStack } from "../RootStack";

export type SettingsParamList = { Settings: undefined; Identity: undefined };

export const settingsScreens = <RootStack.Group>{null}</RootStack.Group>;
