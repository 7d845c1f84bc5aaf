import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { useHasOverdueLoan } from "./useLoanQueries";

/** Shows only while the user's loan is overdue. */
export function OverdueLoanBanner() {
  const navigation = useAppNavigation();

  return useHasOverdueLoan() ? (
    <Banner
      tone="danger"
      title="Your loan is overdue."
      message="Bank and USSD deposits go to it first."
      action={{
        label: "See my loan",
        onPress: () => navigation.navigate("Borrow"),
      }}
    />
  ) : null;
}
