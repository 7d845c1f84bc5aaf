import type { TransactionResponse } from "@canji/api-client";

import { useMaskedText } from "@/components/AmountText";
import { Banner, OfflineBanner } from "@/components/Banner";
import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { ResultHeader } from "@/components/ResultHeader";
import { StatusTimeline } from "@/components/StatusTimeline";
import { SaveAddressLink } from "@/features/money/addressBook/SaveAddressLink";
import { getPauseScope } from "@/features/money/pauses/describePause";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { useFeeFormatter } from "@/hooks/useFeeFormatter";
import { useProfile } from "@/hooks/useProfile";

import { ConfirmationProgress } from "./ConfirmationProgress";
import { describeOutcome } from "./describeOutcome";
import { describeTransaction } from "./describeTransaction";
import { ExplorerLink } from "./ExplorerLink";
import { listReceiptFields, type ReceiptField } from "./listReceiptFields";
import { listTimelineSteps } from "./listTimelineSteps";
import { PayeeActions } from "./PayeeActions";
import { ReferenceButton } from "./ReferenceButton";
import { TokenCard } from "./TokenCard";
import { UssdDialCard } from "./UssdDialCard";

/** The body of both Result and the transaction detail view. */
export function TransactionReceipt({
  transaction,
  hasOfflineBanner = true,
}: {
  transaction: TransactionResponse;
  hasOfflineBanner?: boolean;
}) {
  const isFrozen = useProfile().status === "frozen";
  const isPaused = usePauseMessage(getPauseScope(transaction)) !== undefined;
  const { explanation, ...header } = describeOutcome(transaction, {
    isFrozen,
    isPaused,
  });
  const caption = useMaskedText(describeTransaction(transaction).caption);
  const steps = listTimelineSteps(transaction);
  const timeline = steps.length > 1 && <StatusTimeline steps={steps} />;
  // Once a payment is complete, its facts matter more than its reference and progress.
  const isCompleted = transaction.status === "completed";
  const formatTradeFee = useFeeFormatter({ isReceipt: true });
  const fields = listReceiptFields(transaction, formatTradeFee).filter(
    ({ label }) => isCompleted || label !== "Reference",
  );

  return (
    <>
      {hasOfflineBanner && transaction.status === "pending" && (
        <OfflineBanner message="We’ll update this status when you reconnect." />
      )}
      <ResultHeader
        {...header}
        amount={transaction.toAmount ?? transaction.amount}
        code={transaction.toAssetCode ?? transaction.assetCode}
        caption={caption}
      />
      {!isCompleted && <ReferenceButton reference={transaction.reference} />}
      {explanation !== undefined && (
        <Banner tone="info" message={explanation} />
      )}
      <TokenCard transaction={transaction} />
      <UssdDialCard transaction={transaction} />
      <ConfirmationProgress transaction={transaction} />
      {!isCompleted && timeline}
      <PayeeActions transaction={transaction} />
      <SaveAddressLink transaction={transaction} />
      <DetailList>
        {fields.map((field) => (
          <ReceiptRow key={field.label} field={field} />
        ))}
      </DetailList>
      <ExplorerLink url={transaction.explorerUrl} />
      {isCompleted && timeline}
    </>
  );
}

function ReceiptRow({ field }: { field: ReceiptField }) {
  const maskedText = useMaskedText("text" in field ? field.text : "");

  return "text" in field ? (
    <DetailRow
      label={field.label}
      value={field.hasAmounts ? maskedText : field.text}
      copyText={field.isCopyable ? field.text : undefined}
    />
  ) : (
    <AmountRow {...field} />
  );
}
