import { RootStack } from "../RootStack";

export type OnboardingParamList = { OnboardingCurrency: undefined };

export const onboardingScreens = <RootStack.Group>{null}</RootStack.Group>;
