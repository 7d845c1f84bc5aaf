import type { RecentBillResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { BillerMonogram } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import {
  describeBillAccount,
  describeBillProduct,
} from "@/features/money/transactions/billLabels";
import { BILL_ICONS } from "@/features/money/transactions/TransactionIcon";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";

type RecentBillRowProps = { bill: RecentBillResponse; disabled: boolean };

export function RecentBillRow({ bill, disabled }: RecentBillRowProps) {
  const navigation = useAppNavigation();
  // This version has no form for a category that only a newer server knows.
  if (!(bill.category in BILL_ICONS)) {
    return null;
  }
  return (
    <ListRow
      leading={<BillerMonogram providerName={bill.providerName} />}
      title={bill.nickname ?? describeBillProduct(bill)}
      subtitle={
        bill.nickname ? describeBillProduct(bill) : describeBillAccount(bill)
      }
      trailing={
        <Card style={styles.amount}>
          <AmountText
            amount={bill.amountNgn}
            code="NGN"
            variant="labelStrong"
            precision="compact"
            color={disabled ? "textMuted" : "text"}
          />
        </Card>
      }
      disabled={disabled}
      onPress={() =>
        navigation.navigate("PayBill", {
          category: bill.category,
          previousBill: bill,
        })
      }
    />
  );
}

const styles = StyleSheet.create({ amount: { paddingVertical: spacing.sm } });
