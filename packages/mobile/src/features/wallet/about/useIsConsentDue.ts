import { api } from "@canji/api-client";

import { useProfile } from "@/hooks/useProfile";
import { useServices } from "@/hooks/useServices";

/** Reads the current version from the reply of `UpdateGate`, so Home makes no request for it. */
export function useIsConsentDue(): boolean {
  const { appVersion } = useServices();
  const { acceptedTermsVersion } = useProfile();
  const { termsVersion } = api.endpoints.getAppVersion.useQueryState(
    { installedVersion: appVersion },
    { selectFromResult: ({ data }) => ({ termsVersion: data?.termsVersion }) },
  );
  return termsVersion !== undefined && termsVersion !== acceptedTermsVersion;
}
