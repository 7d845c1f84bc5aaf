import {
  useSaveBankAccountMutation,
  type ResolvedAccount,
} from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { SaveErrorBanner } from "@/features/money/nicknames/SaveErrorBanner";

/** Offers to save `account`, because a schedule pays only a saved one. */
export function SaveAccountBanner({ account }: { account: ResolvedAccount }) {
  const { bankCode, accountNumber } = account;
  const [saveAccount, { error }] = useSaveBankAccountMutation();
  return (
    <>
      <SaveErrorBanner error={error} />
      <Banner
        tone="warning"
        message="Only a saved account can be paid on repeat."
        action={{
          label: "Save this account",
          onPress: () =>
            saveAccount({ bankAccountRequest: { bankCode, accountNumber } }),
        }}
      />
    </>
  );
}
