import type { PaymentRequestResponse } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { usePortfolio } from "@/hooks/usePortfolio";
import { useServices } from "@/hooks/useServices";
import { Decimal } from "@/utils/decimal";
import { formatDate } from "@/utils/formatDate";
import { formatFrequency } from "@/utils/formatText";
import { formatContactPhone } from "@/utils/phone";

import { describeClosedRequest, getPartyName } from "./describeRequest";
import { RequestHeader } from "./RequestHeader";

type RequestProps = { request: PaymentRequestResponse };

export function IncomingRequestDetails({ request }: RequestProps) {
  const { counterparty, paymentCount, isRequesterVerified } = request;
  const isOpen = request.status === "open";
  const closedMessage = describeClosedRequest(request);
  return (
    <>
      <RequestHeader
        request={request}
        heading={`${getPartyName(request)} ${isOpen ? "asks" : "asked"} for`}
      />
      {isOpen && paymentCount === 0 && (
        <Banner
          tone="warning"
          message={`${isRequesterVerified ? "" : "They haven’t verified their name. "}Paying takes money from your wallet, so pay only if you know them.`}
        />
      )}
      {closedMessage !== undefined && (
        <Banner
          tone={request.status === "paid" ? "success" : "info"}
          message={closedMessage}
        />
      )}
      <DetailList>
        {isOpen && <ValueRow request={request} />}
        {counterparty?.phone && (
          <DetailRow
            label="Phone"
            value={formatContactPhone(counterparty.phone)}
          />
        )}
        {isOpen && (
          <DetailRow
            label="Paid before"
            value={formatFrequency(paymentCount)}
          />
        )}
        <DetailRow
          label={isOpen ? "Expires" : "Asked on"}
          value={formatDate(isOpen ? request.expiresAt : request.createdAt)}
        />
      </DetailList>
    </>
  );
}

/** A small number of coins can be a lot of money. */
function ValueRow({ request: { amount, assetCode } }: RequestProps) {
  const { priceSource } = useServices();
  const portfolio = usePortfolio().data;
  const balance = portfolio?.balances.find(
    (row) => row.assetCode === assetCode,
  );
  const price = balance && priceSource.getPrice(balance);
  return portfolio && price && assetCode !== portfolio.baseCurrency ? (
    <AmountRow
      label="Worth about"
      amount={Decimal(amount).times(price).toFixed()}
      code={portfolio.baseCurrency}
      isAlwaysVisible
    />
  ) : null;
}
