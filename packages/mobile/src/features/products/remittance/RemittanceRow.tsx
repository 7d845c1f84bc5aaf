import type { RemittanceResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { PersonAvatar } from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";
import { StatusTag } from "@/components/StatusTag";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatRecentTime } from "@/utils/formatDate";

import { describeRemittance } from "./describeRemittance";
import { getDisplayAmount } from "./remittanceAmounts";

export function RemittanceRow({ transfer }: { transfer: RemittanceResponse }) {
  const navigation = useAppNavigation();
  const isFailed = transfer.status === "failed";

  return (
    <ListRow
      leading={<PersonAvatar name={transfer.senderName} />}
      title={transfer.senderName}
      subtitle={
        <>
          {formatRecentTime(transfer.createdAt)}
          {transfer.ngnAmount !== null && (
            <>
              {" · "}
              <AmountText
                amount={transfer.ngnAmount}
                code="NGN"
                variant="caption"
                color="textMuted"
              />
            </>
          )}
        </>
      }
      subtitleLineCount={2}
      trailing={
        <>
          <AmountText
            {...getDisplayAmount(transfer)}
            color={isFailed ? "textMuted" : "text"}
            isStruckThrough={isFailed}
          />
          <StatusTag {...describeRemittance(transfer).tag} />
        </>
      }
      onPress={() =>
        navigation.navigate("RemittanceTransfer", { transferId: transfer.id })
      }
    />
  );
}
