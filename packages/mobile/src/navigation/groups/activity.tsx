import { RootStack } from "../RootStack";

export type ActivityParamList = {
  Transaction: { transactionId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const activityScreens = <RootStack.Group>{null}</RootStack.Group>;
