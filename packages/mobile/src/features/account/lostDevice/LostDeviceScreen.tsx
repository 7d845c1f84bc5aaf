import { useListPasskeysQuery } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

import { LostDeviceOutcome } from "./LostDeviceOutcome";
import { PasskeyRemovalStep } from "./PasskeyRemovalStep";

/** Follows the sign-out of a lost device, or a freeze. */
export function LostDeviceScreen({ route }: ScreenProps<"LostDevice">) {
  const { passkeyIds } = route.params;
  const { emailVerified } = useProfile();
  const query = useListPasskeysQuery();

  if (!query.data) {
    return (
      <Screen title="Lost device">
        <QueryView query={query} subject="your passkeys" />
      </Screen>
    );
  }
  const { items } = query.data;
  const lostPasskeys = items.filter(({ id }) => passkeyIds.includes(id));
  return lostPasskeys.length === 0 ? (
    <LostDeviceOutcome hadPasskeys={passkeyIds.length > 0} />
  ) : (
    <PasskeyRemovalStep
      passkeys={lostPasskeys}
      hasOtherSignInMethod={emailVerified || items.length > lostPasskeys.length}
    />
  );
}
