import type { TransactionSummary } from "@canji/api-client";
import { StackActions } from "@react-navigation/native";

import { Chip } from "@/components/Chip";
import { HStack } from "@/components/Stack";
import { NicknameChip } from "@/features/money/nicknames/NicknameChip";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { joinParts } from "@/utils/formatText";

import { describeBillAccount } from "./billLabels";
import { usePaymentFormRoute } from "./usePaymentFormRoute";

type PayeeActionProps = { transaction: TransactionSummary };

/** Offers to pay the other party of a receipt again, and to name it. */
export function PayeeActions({ transaction }: PayeeActionProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const formRoute = usePaymentFormRoute(transaction);
  const { status, counterpartyId, nickname, details } = transaction;
  // While a payment is pending, the offer would invite a duplicate of it.
  const canPayAgain = formRoute !== undefined && status === "completed";
  // An address takes its name from the address book.
  const isAddress = "address" in details && Boolean(details.address);
  if (!counterpartyId || (isAddress && !nickname && !canPayAgain)) {
    return null;
  }

  return (
    <HStack gap="sm" justify="center" wraps>
      {canPayAgain && (
        <Chip
          icon="send"
          label="Pay again"
          color="link"
          background="linkBackground"
          disabled={!isOnline}
          onPress={() =>
            navigation.dispatch(
              StackActions.push(formRoute.name, formRoute.params),
            )
          }
        />
      )}
      {isAddress && nickname && (
        <Chip
          icon="book"
          label={`Saved as ${nickname}`}
          onPress={() => navigation.navigate("AddressBook")}
        />
      )}
      {!isAddress && (
        <NicknameChip
          counterpartyId={counterpartyId}
          nickname={nickname}
          description={describeCounterparty(transaction)}
        />
      )}
    </HStack>
  );
}

function describeCounterparty({
  counterparty,
  details,
}: TransactionSummary): string {
  if (details.kind === "bill") {
    return joinParts(counterparty, describeBillAccount(details));
  }
  return joinParts(
    counterparty,
    "bankName" in details ? details.bankName : "Canji",
  );
}
