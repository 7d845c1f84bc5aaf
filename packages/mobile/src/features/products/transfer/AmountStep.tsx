import type { BalanceResponse } from "@canji/api-client";
import { Keyboard } from "react-native";

import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { BannerLayoutContext, ErrorBanner } from "@/components/Banner";
import { AmountRow } from "@/components/DetailList";
import { EquivalentToggle } from "@/components/EquivalentToggle";
import { KeepInView } from "@/components/KeepInView";
import { NoteField } from "@/components/NoteField";
import { Screen } from "@/components/Screen";
import { SourcePicker } from "@/components/SourcePicker";
import { HStack, VStack } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { WhenRow } from "@/features/products/automation/WhenRow";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { isPositive } from "@/utils/decimal";

import { ModeControl } from "./ModeControl";
import { RecipientHeader } from "./RecipientHeader";
import { SubmitButton } from "./SubmitButton";
import type { TransferForm } from "./useTransferForm";

type AmountProps = { form: TransferForm; balances: BalanceResponse[] };

export function AmountStep({
  form,
  balances,
  onReview,
}: AmountProps & { onReview: () => void }) {
  const isCompact = useIsCompactHeight();
  const { entry, maximum } = form;
  const isPayment = form.mode === "pay";

  return (
    <Screen
      title={<ModeControl form={form} />}
      gap={isCompact ? "xs" : "md"}
      headerAction={
        isPayment && (
          <TextButton
            label="Max"
            disabled={!isPositive(maximum)}
            onPress={() => entry.setAmount(maximum)}
          />
        )
      }
      terms={isCompact && <Terms form={form} />}
      footer={
        <>
          {/* This form fills a tall screen too, so an error after its content would be cut off. */}
          {!isCompact && (
            <BannerLayoutContext value="inline">
              <Terms form={form} />
            </BannerLayoutContext>
          )}
          <AmountKeypad
            text={entry.text}
            decimals={entry.decimals}
            onChangeText={entry.changeText}
          />
          <SubmitButton form={form} onReview={onReview} />
        </>
      }
    >
      <RecipientHeader form={form} />
      <Amount form={form} balances={balances} />
      <NoteField value={form.noteText} onChangeText={form.setNoteText} />
      {isPayment && (
        <WhenRow
          returnRoute="Transfer"
          timing={form.timing}
          cost={{ amount: entry.amount, code: entry.assetCode }}
        />
      )}
    </Screen>
  );
}

function Amount({ form, balances }: AmountProps) {
  const isCompact = useIsCompactHeight();
  const { entry } = form;
  const { baseValue, isInBase } = entry;

  return (
    <KeepInView>
      <VStack align="center" gap={isCompact ? undefined : "sm"}>
        <AmountInput
          label="Amount"
          text={entry.text}
          code={entry.code}
          decimals={entry.decimals}
          hasError={form.amountError !== undefined}
          onPaste={entry.changeText}
          onPress={() => Keyboard.dismiss()}
        />
        {baseValue !== undefined && (
          <HStack>
            <EquivalentToggle
              amount={isInBase ? entry.amount : baseValue}
              code={isInBase ? entry.assetCode : entry.baseCurrency}
              onPress={entry.toggleUnit}
            />
          </HStack>
        )}
        <SourcePicker
          sheetTitle={form.mode === "pay" ? "Pay with" : "Get paid in"}
          source={entry.balance}
          balances={balances}
          isDestination={form.mode === "request"}
          onSelect={form.setAssetCode}
        />
      </VStack>
    </KeepInView>
  );
}

function Terms({ form }: { form: TransferForm }) {
  const { blocker, amountError, limit } = form;
  if (blocker) {
    return <PaymentBlockerBanner blocker={blocker} />;
  }
  if (amountError) {
    return <AmountErrorBanner error={amountError} />;
  }
  if (form.mode === "request") {
    return <ErrorBanner error={form.request.error} />;
  }
  return (
    limit &&
    !form.timing && (
      <AmountRow
        label="Daily limit left"
        amount={limit.remainingNgn}
        code="NGN"
        isAlwaysVisible
      />
    )
  );
}
