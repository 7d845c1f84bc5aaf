import type { PaymentRequestSummary } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { PersonAvatar } from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { StatusTag } from "@/components/StatusTag";
import { formatRecentTime } from "@/utils/formatDate";
import { isolateText, joinParts } from "@/utils/formatText";

import { getPartyName, getStatusTag } from "./describeRequest";

type RequestRowProps = { request: PaymentRequestSummary; onPress: () => void };

export function RequestRow({ request, onPress }: RequestRowProps) {
  const name = getPartyName(request);
  const isPayable = request.status === "open" && !request.isOwn;
  return (
    <ListRow
      leading={name ? <PersonAvatar name={name} /> : <IconBadge icon="link" />}
      title={getTitle(request)}
      subtitle={joinParts(
        formatRecentTime(request.createdAt),
        request.note && isolateText(request.note),
      )}
      trailing={
        <>
          <AmountText amount={request.amount} code={request.assetCode} />
          {isPayable ? (
            <StatusTag label="To pay" tone="info" />
          ) : (
            <StatusTag {...getStatusTag(request.status)} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

function getTitle(request: PaymentRequestSummary): string {
  const name = getPartyName(request);
  if (name === undefined) {
    return "Your link";
  }
  if (request.isOwn) {
    return request.status === "paid" ? `${name} paid you` : `You asked ${name}`;
  }
  return `${name} ${request.status === "open" ? "asks" : "asked"} you`;
}
