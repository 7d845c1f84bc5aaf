import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { InlineEmptyState } from "@/components/EmptyState";
import { QrCardSkeleton } from "@/components/QrCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { groupAccountNumber } from "@/features/money/bankAccounts/accountNumber";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { UnopenedAccountCard } from "@/features/products/funding/UnopenedAccountCard";
import {
  formatAccountDetails,
  useVirtualAccount,
} from "@/features/products/funding/useVirtualAccount";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { joinParts } from "@/utils/formatText";

import { IdentifierCard } from "./IdentifierCard";
import { ReceiveActions } from "./ReceiveActions";
import { Takings } from "./Takings";

export function ReceiveNaira({ methodControl }: { methodControl: ReactNode }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useVirtualAccount();
  const pauseMessage = usePauseMessage({ rail: "funding" });
  const account = pauseMessage === undefined ? query.account : undefined;

  function renderAccount() {
    if (pauseMessage !== undefined) {
      return (
        <InlineEmptyState
          symbol="pending"
          title="Bank transfers are paused"
          message={pauseMessage}
        />
      );
    }
    return account ? (
      <IdentifierCard
        label="Account number"
        codeValue={formatAccountDetails(account)}
        text={groupAccountNumber(account.accountNumber)}
        copyValue={account.accountNumber}
        caption={joinParts(account.bankName, account.accountName)}
      />
    ) : (
      <QueryView
        query={query}
        subject="your account number"
        isInline
        skeleton={<QrCardSkeleton />}
      >
        {({ status }) => <UnopenedAccountCard status={status} />}
      </QueryView>
    );
  }

  return (
    <Screen
      title="Receive"
      headerAction={
        isOnline && (
          <TextButton
            label="Requests"
            onPress={() => navigation.navigate("PaymentRequests")}
          />
        )
      }
      footer={
        <ReceiveActions
          shareMessage={account && formatAccountDetails(account)}
          canRequest={isOnline}
          onRequest={() => navigation.navigate("Transfer", { mode: "request" })}
        />
      }
    >
      {methodControl}
      <OfflineBanner message="Transfers still arrive. You’ll see them when you reconnect." />
      {renderAccount()}
      {isOnline && <Takings />}
    </Screen>
  );
}
