import {
  useGetRemittanceProfileQuery,
  type PortfolioResponse,
  type RemittanceProfileResponse,
} from "@canji/api-client";
import { useState } from "react";
import { Keyboard } from "react-native";

import { AmountCaption } from "@/components/AmountCaption";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { NoteField } from "@/components/NoteField";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { VStack } from "@/components/Stack";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { LinkActions } from "@/features/products/requests/LinkActions";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";
import { formatCompactAmount, formatInputText } from "@/utils/formatAmount";

const TITLE = "Request with PayPal";

export function PayPalLinkScreen() {
  const query = useGetRemittanceProfileQuery();
  const profile = query.data;
  return profile ? (
    <PortfolioGate title={TITLE}>
      {(portfolio) => (
        <PayPalLinkForm profile={profile} portfolio={portfolio} />
      )}
    </PortfolioGate>
  ) : (
    <Screen title={TITLE}>
      <QueryView query={query} subject="your link" />
    </Screen>
  );
}

type PayPalLinkFormProps = {
  profile: RemittanceProfileResponse;
  portfolio: PortfolioResponse;
};

function PayPalLinkForm({ profile, portfolio }: PayPalLinkFormProps) {
  const { text, amount, changeText } = useAmountEntry(portfolio, "USD");
  const [note, setNote] = useState("");
  const error = validateAmount(
    { amount, assetCode: "USD" },
    { minimum: profile.minimumUsd, maximum: profile.maximumUsd },
  );
  const query = new URLSearchParams({ amount: formatInputText(amount, "USD") });
  if (note.trim() !== "") {
    query.append("note", note.trim());
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <AmountKeypad
            text={text}
            decimals={FIAT_DECIMALS}
            onChangeText={changeText}
          />
          <LinkActions
            url={`${profile.payUrl}?${query.toString()}`}
            message={`Please send me ${formatCompactAmount(amount, "USD")} with PayPal through Canji`}
            disabled={!isPositive(amount) || error !== undefined}
          />
        </>
      }
    >
      <VStack flex={1} justify="center" gap="xs">
        <AmountInput
          label="Amount"
          text={text}
          code="USD"
          decimals={FIAT_DECIMALS}
          hasError={error !== undefined}
          onPaste={changeText}
          onPress={() => Keyboard.dismiss()}
        />
        <AmountCaption
          helperText="PayPal takes its fee out of this."
          error={error?.message}
        />
      </VStack>
      <NoteField value={note} onChangeText={setNote} />
    </Screen>
  );
}
