import type { LoanEligibilityResponse } from "@canji/api-client";
import { useState, type ReactNode } from "react";

import { AmountHint } from "@/components/AmountHint";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailList } from "@/components/DetailList";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { StatusTimeline } from "@/components/StatusTimeline";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

import { ApplyButton } from "./ApplyButton";
import {
  calculateLoanCost,
  getTerm,
  validatePrincipal,
  type LoanCost,
} from "./loanApplication";
import { LoanCostCard } from "./LoanCostCard";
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
  const [text, setText] = useState("");
  const [tenorDays, setTenorDays] = useState(defaultTenorDays);
  const [isEditing, setIsEditing] = useState(true);
  const term = getTerm(terms, tenorDays);
  const cost = calculateLoanCost(text, term);
  const error = validatePrincipal(text, eligibility);

  const keypad = (
    <>
      <AmountKeypad
        text={text}
        decimals={FIAT_DECIMALS}
        onChangeText={setText}
      />
      <Button
        label="Continue"
        disabled={!isPositive(text) || error !== undefined}
        onPress={() => setIsEditing(false)}
      />
    </>
  );
  return (
    <Screen
      title="Borrow"
      headerAction={headerAction}
      footer={isEditing ? keypad : <ApplyButton cost={cost} />}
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
      <TenorPicker terms={terms} value={tenorDays} onChange={setTenorDays} />
      <OfferCost cost={cost} isEditing={isEditing} />
      {!isEditing && <OfferSchedule cost={cost} dueAt={term.dueAt} />}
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
    <Column align="center" gap="xs">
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
        hasError={Decimal(text || 0).gt(limitNgn)}
        onPress={() => onEdit(text)}
        onPaste={onEdit}
      />
      <AmountHint
        hint={
          isEditing
            ? `Minimum ${formatNaira(minimumNgn)}`
            : "Tap the amount to change it"
        }
        error={validatePrincipal(text, eligibility)}
      />
    </Column>
  );
}

/** Above the keypad of a short phone, only the total fits. */
function OfferCost({
  cost,
  isEditing,
}: {
  cost: LoanCost;
  isEditing: boolean;
}) {
  return useIsCompactHeight() && isEditing ? (
    <DetailList>
      <AmountRow
        label="You pay back"
        amount={cost.totalNgn}
        code="NGN"
        variant="bodyStrong"
        isAlwaysVisible
      />
    </DetailList>
  ) : (
    <LoanCostCard cost={cost} isOffer />
  );
}

function OfferSchedule({ cost, dueAt }: { cost: LoanCost; dueAt: string }) {
  return (
    <>
      <StatusTimeline
        steps={[
          {
            label: `${formatNaira(cost.principalNgn)} to your wallet`,
            state: "current",
            time: "On approval",
          },
          {
            label: `${formatNaira(cost.totalNgn)} due`,
            state: "upcoming",
            time: formatDate(dueAt),
          },
        ]}
      />
      <Text variant="caption" color="textMuted">
        The days count from approval. Pay early or in parts at no extra cost. If
        you’re late, money you add goes to the loan first.
      </Text>
    </>
  );
}
