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
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive, parseKeypadText } from "@/utils/decimal";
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
  const [text, setText] = useState("");
  const [tenorDays, setTenorDays] = useState(defaultTenorDays);
  const [isEditing, setIsEditing] = useState(true);
  const term = getTerm(terms, tenorDays);
  const cost = calculateLoanCost(text, term);
  const error = validatePrincipal(text, eligibility);
  const pauseMessage = usePauseMessage({ rail: "loans" });

  const keypad = (
    <>
      {!isPositive(text) && (
        <AmountShortcuts
          shortcuts={listPrincipalShortcuts(eligibility)}
          text={text}
          onChangeText={setText}
        />
      )}
      <AmountKeypad
        text={text}
        decimals={FIAT_DECIMALS}
        onChangeText={setText}
      />
      <Button
        label="Continue"
        disabled={
          !isPositive(text) || error !== undefined || pauseMessage !== undefined
        }
        onPress={() => setIsEditing(false)}
      />
    </>
  );
  return (
    <Screen
      title="Borrow"
      gap={isCompact ? "sm" : "lg"}
      onBack={isEditing ? undefined : () => setIsEditing(true)}
      headerAction={headerAction}
      terms={isEditing ? <OfferPreview cost={cost} term={term} /> : undefined}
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
        text={text}
        eligibility={eligibility}
        isEditing={isEditing}
        onEdit={(newText) => {
          setText(newText);
          setIsEditing(true);
        }}
      />
      <OfflineBanner message="You can apply when you reconnect." />
      {pauseMessage !== undefined && (
        <Banner tone="warning" message={pauseMessage} />
      )}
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
  text: string;
  eligibility: LoanEligibilityResponse;
  isEditing: boolean;
  /** Opens the keypad on the given text. */
  onEdit: (text: string) => void;
};

function PrincipalInput({
  text,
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
        text={text}
        code="NGN"
        decimals={FIAT_DECIMALS}
        isActive={isEditing}
        hasError={parseKeypadText(text).gt(limitNgn)}
        onPress={() => onEdit(text)}
        onPaste={onEdit}
      />
      <AmountCaption
        helperText={
          isEditing
            ? `Minimum ${formatNaira(minimumNgn)}`
            : "Tap the amount to change it"
        }
        error={validatePrincipal(text, eligibility)}
      />
    </VStack>
  );
}
