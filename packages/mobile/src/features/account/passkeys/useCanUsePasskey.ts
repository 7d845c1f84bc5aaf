import { useListPasskeysQuery } from "@canji/api-client";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";

/** True if the phone supports passkeys and the account has one. One from another device may have synced. */
export function useCanUsePasskey(): boolean {
  const { passkeys } = useServices();
  const [isSupported, setIsSupported] = useState(false);
  const { data } = useListPasskeysQuery(undefined, { skip: !isSupported });

  useEffect(() => {
    void passkeys.isSupported().then(setIsSupported);
  }, [passkeys]);

  return data !== undefined && data.items.length > 0;
}
