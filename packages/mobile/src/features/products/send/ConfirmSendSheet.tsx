import type { AssetCode, ParsedAddressResponse } from "@canji/api-client";

import { DetailRow } from "@/components/DetailList";
import type { SheetProps } from "@/components/Sheet";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { AddressText } from "@/features/money/addresses/AddressText";
import { formatNetwork, getNetwork } from "@/features/money/addresses/coins";
import { LookalikeBanner } from "@/features/money/addresses/LookalikeBanner";
import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { ReviewCard } from "@/features/money/payments/ReviewCard";
import type { PaymentRequirements } from "@/features/money/payments/usePaymentBlocker";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";
import { shortenIdentifier } from "@/utils/formatText";

type ConfirmSendSheetProps = Omit<SheetProps, "title"> & {
  entry: AmountEntry;
  destination: ParsedAddressResponse;
  requirements: PaymentRequirements;
};

export function ConfirmSendSheet({
  entry,
  destination,
  ...sheetProps
}: ConfirmSendSheetProps) {
  const { amount, balance: coin } = entry;
  const { assetCode } = coin;
  const { address, savedLabel } = destination;
  const payment: Payment = {
    path: "/v1/sends",
    body: {
      assetCode,
      network: getNetwork(coin),
      address,
      amount,
    },
    resourceType: "transaction",
    description: `${formatAmount(amount, assetCode)} to ${savedLabel ?? shortenIdentifier(address)}`,
  };

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title="Confirm send"
      titleAccessory={<StatusTag label="Can’t be undone" tone="warning" />}
      payment={payment}
    >
      <ReviewCard entry={entry}>
        <VStack>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {savedLabel ? `To ${savedLabel}` : "To this address"}
          </Text>
          <AddressText address={address} />
        </VStack>
        <DetailRow label="Network" value={formatNetwork(coin)} />
        <NetworkFeeRow assetCode={assetCode} />
      </ReviewCard>
      <LookalikeBanner result={destination} />
    </ConfirmPaymentSheet>
  );
}

export function NetworkFeeRow({ assetCode }: { assetCode: AssetCode }) {
  return (
    <DetailRow
      label="Network fee"
      value={<StatusTag label={`0 ${assetCode} · on us`} tone="success" />}
    />
  );
}
