import {
  useGetRemittanceQuery,
  type RemittanceDetailResponse,
} from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { QueryView } from "@/components/QueryView";
import { ResultHeader } from "@/components/ResultHeader";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { HStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";
import { isPositive } from "@/utils/decimal";
import { formatDateTime } from "@/utils/formatDate";

import { describeRemittance } from "./describeRemittance";
import { getDisplayAmount } from "./remittanceAmounts";
import { RemittanceTimeline } from "./RemittanceTimeline";

type TransferProps = { transfer: RemittanceDetailResponse };

export function RemittanceTransferScreen({
  route,
}: ScreenProps<"RemittanceTransfer">) {
  const query = useGetRemittanceQuery(route.params, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen
      title="PayPal payment"
      onRefresh={query.refetch}
      footer={query.data && <TransferActions transfer={query.data} />}
    >
      <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
      <QueryView
        query={query}
        subject="this payment"
        skeleton={<ResultSkeleton />}
      >
        {(transfer) => <TransferDetails transfer={transfer} />}
      </QueryView>
    </Screen>
  );
}

function TransferDetails({ transfer }: TransferProps) {
  const { symbol, heading, explanation } = describeRemittance(transfer);
  const { amount, code } = getDisplayAmount(transfer);
  const { paypalFee, refundedAmount, ngnAmount, paypalRef } = transfer;

  return (
    <>
      <ResultHeader
        symbol={symbol}
        heading={heading}
        amount={amount}
        code={code}
        caption={`from ${transfer.senderName}`}
      />
      <Banner
        tone={transfer.disputeStatus === "open" ? "warning" : "info"}
        message={explanation}
      />
      <RemittanceTimeline transfer={transfer} />
      <DetailList>
        <AmountRow
          label="They sent"
          amount={transfer.grossAmount}
          code={code}
        />
        {paypalFee !== null && (
          <AmountRow label="PayPal’s fee" amount={paypalFee} code={code} />
        )}
        {isPositive(refundedAmount) && (
          <AmountRow
            label="Returned to sender"
            amount={refundedAmount}
            code={code}
          />
        )}
        {ngnAmount !== null && (
          <AmountRow label="Converted to" amount={ngnAmount} code="NGN" />
        )}
        <DetailRow label="Date" value={formatDateTime(transfer.createdAt)} />
        <DetailRow label="PayPal ID" value={paypalRef} copyText={paypalRef} />
      </DetailList>
    </>
  );
}

function TransferActions({ transfer }: TransferProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const amount = transfer.convertibleAmount;

  return (
    <HStack gap="sm" align="stretch">
      <Button
        label="Get help"
        variant="secondary"
        fillsRow
        onPress={() =>
          navigation.navigate("NewTicket", {
            transactionId: transfer.transactionId ?? undefined,
          })
        }
      />
      {isPositive(amount) && (
        <Button
          label="Convert"
          icon="swap"
          fillsRow
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate("Trade", {
              type: "swap",
              assetCode: "USD",
              amount,
            })
          }
        />
      )}
    </HStack>
  );
}
