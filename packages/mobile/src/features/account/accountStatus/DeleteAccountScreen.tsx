import {
  useCheckAccountDeletionQuery,
  useDeleteAccountMutation,
  type RemainingBalance,
} from "@canji/api-client";
import { useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconList, type IconListItem } from "@/components/IconList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { useAppDispatch } from "@/store/hooks";
import { signedOut } from "@/store/sessionSlice";

import { DeletionBlockers } from "./DeletionBlockers";

const EFFECTS: IconListItem[] = [
  {
    icon: "trash",
    tone: "danger",
    title: "It’s permanent",
    subtitle: "Save any statement you need first",
  },
  {
    icon: "logOut",
    title: "You’ll be signed out",
    subtitle: "On this and every other device",
  },
  {
    icon: "fileText",
    title: "We keep your records",
    subtitle: "For as long as the law requires",
  },
];

const INSTRUCTIONS_EFFECT: IconListItem = {
  icon: "repeat",
  title: "Automatic payments stop",
  subtitle: "Every repeat and cash-out ends",
};

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const query = useCheckAccountDeletionQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  // `forfeitedBalances` is the array that the user agreed to give up. The query returns a new array
  // when an amount changes, so the comparison by identity below then asks for consent again.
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
      <QueryView
        query={query}
        subject="your account"
        skeleton={<ResultSkeleton />}
      >
        {(data) =>
          data.blockers.length + data.balances.length === 0 ? (
            <EmptyState
              symbol="person"
              title="Your account is ready to close"
              message="It’s empty, and nothing is in progress."
            >
              <IconList
                items={
                  data.recurringInstructionCount > 0
                    ? [...EFFECTS, INSTRUCTIONS_EFFECT]
                    : EFFECTS
                }
              />
            </EmptyState>
          ) : (
            <DeletionBlockers
              check={data}
              hasConsent={hasConsent}
              onConsentChange={(isGiven) =>
                setForfeitedBalances(isGiven ? data.balances : undefined)
              }
            />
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
