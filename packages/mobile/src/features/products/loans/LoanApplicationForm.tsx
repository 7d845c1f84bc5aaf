import type { LoanEligibilityResponse } from "@canji/api-client";
import { useState, type ReactNode } from "react";

import { AmountCaption } from "@/components/AmountCaption";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { AmountShortcuts } from "@/components/AmountShortcuts";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import {
  useFiatEntry,
  type FiatEntry,
} from "@/features/money/amounts/useFiatEntry";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { Decimal } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

import { ApplyButton } from "./ApplyButton";
import {
  calculateLoanCost,
  getTerm,
  listPrincipalShortcuts,
  validatePrincipal,
} from "./loanApplication";
import { OfferDetails, OfferPreview } from "./LoanOffer";
import { TenorPicker } from "./TenorPicker";

type LoanApplicationFormProps = {
  eligibility: LoanEligibilityResponse;
  headerAction: ReactNode;
};

export function LoanApplicationForm({
  eligibility,
  headerAction,
}: LoanApplicationFormProps) {
  const { terms, defaultTenorDays } = eligibility;
  const isCompact = useIsCompactHeight();
  const entry = useFiatEntry("NGN");
  const [tenorDays, setTenorDays] = useState(defaultTenorDays);
  const [isEditing, setIsEditing] = useState(true);
  const term = getTerm(terms, tenorDays);
  const cost = calculateLoanCost(entry.amount, term);
  const error = validatePrincipal(entry.amount, eligibility);
  const pauseMessage = usePauseMessage({ rail: "loans" });

  const keypad = (
    <>
      {!entry.hasAmount && (
        <AmountShortcuts
          shortcuts={listPrincipalShortcuts(eligibility)}
          text={entry.text}
          onChangeText={entry.changeText}
        />
      )}
      <AmountKeypad
        text={entry.text}
        decimals={entry.decimals}
        onChangeText={entry.changeText}
      />
      <Button
        label="Continue"
        disabled={
          !entry.hasAmount || error !== undefined || pauseMessage !== undefined
        }
        onPress={() => setIsEditing(false)}
      />
    </>
  );
  const pauseBanner = pauseMessage !== undefined && (
    <Banner tone="warning" message={pauseMessage} />
  );
  const keypadTerms = pauseBanner || <OfferPreview cost={cost} term={term} />;
  return (
    <Screen
      title="Borrow"
      gap={isCompact ? "sm" : "lg"}
      onBack={isEditing ? undefined : () => setIsEditing(true)}
      headerAction={headerAction}
      terms={isEditing ? keypadTerms : undefined}
      footer={
        isEditing ? (
          keypad
        ) : (
          <ApplyButton
            cost={cost}
            term={term}
            ineligibilityDays={eligibility.ineligibilityDays}
            pauseMessage={pauseMessage}
          />
        )
      }
    >
      <PrincipalInput
        entry={entry}
        eligibility={eligibility}
        isEditing={isEditing}
        onEdit={(newText) => {
          entry.changeText(newText);
          setIsEditing(true);
        }}
      />
      <OfflineBanner message="You can apply when you reconnect." />
      {!isEditing && pauseBanner}
      <TenorPicker terms={terms} value={tenorDays} onChange={setTenorDays} />
      {!isEditing && (
        <OfferDetails
          cost={cost}
          term={term}
          ineligibilityDays={eligibility.ineligibilityDays}
        />
      )}
    </Screen>
  );
}

type PrincipalInputProps = {
  entry: FiatEntry;
  eligibility: LoanEligibilityResponse;
  isEditing: boolean;
  /** Opens the keypad on the given text. */
  onEdit: (text: string) => void;
};

function PrincipalInput({
  entry,
  eligibility,
  isEditing,
  onEdit,
}: PrincipalInputProps) {
  const { limitNgn, minimumNgn } = eligibility;

  return (
    <VStack align="center" gap="xs">
      <StatusTag
        label={`Up to ${formatNaira(limitNgn)} · no collateral`}
        tone="success"
      />
      <AmountInput
        label="Amount to borrow"
        text={entry.text}
        code={entry.code}
        decimals={entry.decimals}
        isActive={isEditing}
        hasError={Decimal(entry.amount).gt(limitNgn)}
        onPress={() => onEdit(entry.text)}
        onPaste={onEdit}
      />
      <AmountCaption
        helperText={
          isEditing
            ? `Minimum ${formatNaira(minimumNgn)}`
            : "Tap the amount to change it"
        }
        error={validatePrincipal(entry.amount, eligibility)}
      />
    </VStack>
  );
}
