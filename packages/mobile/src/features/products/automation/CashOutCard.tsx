import type { AssetCode, CashOutRuleResponse } from "@canji/api-client";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useMaskedText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { ToggleRow } from "@/components/Menu";
import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/theme";
import { getAssetName } from "@/utils/currencies";
import { formatNaira } from "@/utils/formatAmount";

import { BlockBanner } from "./BlockBanner";
import { StopInstructionSheet } from "./StopInstructionSheet";
import { useOverview } from "./useOverview";

/** Shows whether deposits of a coin go straight to the bank, and turns that on or off. */
export function CashOutCard({ assetCode }: { assetCode: AssetCode }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const overview = useOverview().data;
  const [isStopping, setIsStopping] = useState(false);
  const rule = overview?.cashOutRules.find(
    (candidate) => candidate.assetCode === assetCode,
  );
  const description = useMaskedText(
    `Sell ${getAssetName(assetCode)} as it arrives and pay ${describePayout(rule)}.`,
  );
  if (!overview) {
    return null;
  }

  return (
    <>
      <Card background="accentBackground" style={styles.card}>
        <ToggleRow
          label="Cash out automatically"
          description={description}
          value={rule !== undefined}
          disabled={!isOnline}
          onChange={(isOn) =>
            isOn
              ? navigation.navigate("CashOut", { assetCode })
              : setIsStopping(true)
          }
        />
      </Card>
      {rule && (
        <>
          <BlockBanner instruction={rule} />
          <StopInstructionSheet
            instruction={rule}
            isOpen={isStopping}
            onClose={() => setIsStopping(false)}
          />
        </>
      )}
    </>
  );
}

function describePayout(rule: CashOutRuleResponse | undefined): string {
  if (!rule) {
    return "your bank account";
  }
  const account = describeBankAccount(rule.bankAccount);
  return rule.minimumRateNgn
    ? `${account}, at ${formatNaira(rule.minimumRateNgn)} or better`
    : account;
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
