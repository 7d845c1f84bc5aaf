export type SettingsParamList = {
  Settings: undefined;
  FreezeAccount: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Consent: undefined;
};
