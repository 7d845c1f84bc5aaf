import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";

import { useIsConsentDue } from "./useIsConsentDue";

/** Shows until the user accepts the current terms. It blocks nothing, so their money stays in reach. */
export function ConsentBanner() {
  const navigation = useAppNavigation();
  const { acceptedTermsVersion } = useProfile();

  return useIsConsentDue() ? (
    <Banner
      tone="info"
      icon="fileText"
      message={
        acceptedTermsVersion
          ? "We’ve updated our terms or privacy notice."
          : "Please read and accept our terms."
      }
      action={{
        label: "Review terms",
        onPress: () => navigation.navigate("Consent"),
      }}
    />
  ) : null;
}
