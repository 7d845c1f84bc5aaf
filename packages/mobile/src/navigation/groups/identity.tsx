import { IdentityScreen } from "@/features/identity/IdentityScreen";
import { UploadIdDocumentScreen } from "@/features/identity/UploadIdDocumentScreen";
import { VerifyIdentityScreen } from "@/features/identity/VerifyIdentityScreen";

import { RootStack } from "../RootStack";

export type IdentityParamList = {
  Identity: undefined;
  VerifyIdentity: undefined;
  UploadIdDocument: undefined;
};

export const identityScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Identity" component={IdentityScreen} />
    <RootStack.Screen name="VerifyIdentity" component={VerifyIdentityScreen} />
    <RootStack.Screen
      name="UploadIdDocument"
      component={UploadIdDocumentScreen}
    />
  </RootStack.Group>
);
