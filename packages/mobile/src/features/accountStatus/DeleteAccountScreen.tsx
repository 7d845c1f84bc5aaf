import {
  useCheckAccountDeletionQuery,
  useDeleteAccountMutation,
  type RemainingBalance,
} from "@canji/api-client";
import { useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ToggleRow } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { PinPromptSheet } from "@/features/pins/PinPromptSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { useAppDispatch } from "@/store/hooks";
import { signedOut } from "@/store/sessionSlice";
import { formatNaira } from "@/utils/formatAmount";

import { DeletionObstacles } from "./DeletionObstacles";

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const query = useCheckAccountDeletionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // Consent covers one list of balances. The query replaces that list if an amount changes.
  const [forfeitedBalances, setForfeitedBalances] =
    useState<RemainingBalance[]>();

  const check = query.data;
  const hasConsent = forfeitedBalances === check?.balances;
  const canDelete =
    check?.blockers.length === 0 && (check.balances.length === 0 || hasConsent);

  async function submitDeletion(pin: string) {
    await deleteAccount({
      accountDeletionRequest: {
        pin,
        forfeitedBalances: hasConsent ? forfeitedBalances : [],
      },
    }).unwrap();
    dispatch(signedOut());
    showToast("Your account has been deleted.");
  }

  return (
    <Screen
      title="Delete my account"
      onRefresh={query.refetch}
      footer={
        check && (
          <Button
            label="Delete account"
            variant="danger"
            disabled={!canDelete || !isOnline}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <OfflineBanner message="Reconnect to continue." />
      <QueryView query={query} subject="your account">
        {(data) =>
          data.blockers.length + data.balances.length === 0 ? (
            <EmptyState
              symbol="person"
              title="Your account is ready to close"
              message="You’ll be signed out everywhere. We keep your records for as long as the law requires."
            />
          ) : (
            <EmptyState
              symbol="pending"
              title="Before you go"
              message="We can close your account once it’s empty and nothing is in progress."
            >
              <DeletionObstacles check={data} />
              {data.blockers.length === 0 && data.canForfeit && (
                <ToggleRow
                  label="Give up what’s left"
                  description={`It’s worth under ${formatNaira(data.forfeitLimitNgn)}. You won’t get it back.`}
                  value={hasConsent}
                  onChange={(isOn) =>
                    setForfeitedBalances(isOn ? data.balances : undefined)
                  }
                />
              )}
            </EmptyState>
          )
        }
      </QueryView>
      <PinPromptSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="This can’t be undone. Don’t send money to your Canji account number or addresses afterwards."
        onSubmit={submitDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
