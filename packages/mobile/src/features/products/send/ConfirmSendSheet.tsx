import type { AssetCode } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { DetailRow } from "@/components/DetailList";
import type { SheetProps } from "@/components/Sheet";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { AddressText } from "@/features/money/addresses/AddressText";
import { formatNetwork } from "@/features/money/addresses/coins";
import { describeLookalike } from "@/features/money/addresses/LookalikeWarning";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { ReviewCard } from "@/features/money/payments/ReviewCard";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";
import { shortenIdentifier } from "@/utils/formatText";

import type { SendForm } from "./useSendForm";

type ConfirmSendSheetProps = Omit<SheetProps, "title"> & { form: SendForm };

export function ConfirmSendSheet({
  form,
  ...sheetProps
}: ConfirmSendSheetProps) {
  const isCompact = useIsCompactHeight();
  // With the tag and the fee, which is zero, large text would push the PIN pad out of view.
  const isCondensed = useIsLargeText() && isCompact;
  const { entry, destination, requirements, delayMessage } = form;
  const {
    network,
    check: { result },
  } = destination;
  if (!network || !result) {
    return null;
  }
  const { amount, assetCode } = entry;
  const { address, savedLabel } = result;
  const payment: Payment = {
    path: "/v1/sends",
    body: {
      assetCode,
      network: network.network,
      address,
      amount,
    },
    resourceType: "transaction",
    description: `${formatAmount(amount, assetCode)} to ${savedLabel ?? shortenIdentifier(address)}`,
  };

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title={isCondensed ? "This can’t be undone" : "Confirm send"}
      titleAccessory={
        !isCondensed && <StatusTag label="Can’t be undone" tone="warning" />
      }
      payment={payment}
      requirements={requirements}
    >
      <ReviewCard entry={entry}>
        <VStack>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {savedLabel ? `To ${savedLabel}` : "To this address"}
          </Text>
          <AddressText address={address} />
        </VStack>
        <DetailRow label="Network" value={formatNetwork(network)} />
        {!isCondensed && <NetworkFeeRow assetCode={assetCode} />}
      </ReviewCard>
      {result.lookalikeAddress !== null && (
        <Banner tone="warning" message={describeLookalike(result)} />
      )}
      {delayMessage !== undefined && (
        <Banner tone="info" icon="clock" message={delayMessage} />
      )}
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
