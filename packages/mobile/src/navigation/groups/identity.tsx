import { IdentityScreen } from "@/features/wallet/identity/IdentityScreen";
import { UploadIdDocumentScreen } from "@/features/wallet/identity/UploadIdDocumentScreen";
import { VerifyIdentityScreen } from "@/features/wallet/identity/VerifyIdentityScreen";
import { RootStack } from "@/navigation/RootStack";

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
