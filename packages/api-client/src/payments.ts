import {
  api,
  type BillPaymentRequest,
  type CashOutRuleRequest,
  type InvestmentRequest,
  type InvestmentWithdrawalRequest,
  type LoanRepaymentRequest,
  type LoanRequest,
  type OrderRequest,
  type PasskeyAssertion,
  type PaymentRequestConfirmation,
  type QuoteConfirmation,
  type ResourceType,
  type ScheduleRequest,
  type SendRequest,
  type TransferRequest,
  type WithdrawalRequest,
} from "./generated";

type Post<Path, Body, Resource extends ResourceType = "transaction"> = {
  path: Path;
  body: Omit<Body, "pin" | "passkeyAssertion">;
  resourceType: Resource;
};

/** A money POST without its credential, as plain data that can be stored and sent again. */
export type PaymentRequest =
  | Post<"/v1/bill-payments", BillPaymentRequest>
  | Post<"/v1/cash-out-rules", CashOutRuleRequest, "instruction">
  | Post<"/v1/investments", InvestmentRequest, "investment">
  | Post<`/v1/investments/${string}/withdraw`, InvestmentWithdrawalRequest>
  | Post<"/v1/loan-repayments", LoanRepaymentRequest>
  | Post<"/v1/loans", LoanRequest, "loan">
  | Post<
      "/v1/orders" | `/v1/orders/${string}/edit`,
      OrderRequest,
      "instruction"
    >
  | Post<`/v1/payment-requests/${string}/pay`, PaymentRequestConfirmation>
  | Post<`/v1/quotes/${string}/confirm`, QuoteConfirmation>
  | Post<
      "/v1/schedules" | `/v1/schedules/${string}/edit`,
      ScheduleRequest,
      "instruction"
    >
  | Post<"/v1/sends", SendRequest>
  | Post<"/v1/transfers", TransferRequest>
  | Post<"/v1/withdrawals", WithdrawalRequest>;

export type PaymentCredential =
  { pin: string } | { passkeyAssertion: PasskeyAssertion };

/** The cached data that any payment can change. */
export const PAYMENT_TAGS = [
  "Portfolio",
  "Transactions",
  "Instructions",
  "Investments",
  "Loans",
  "Remittances",
] as const;

export const paymentApi = api
  .enhanceEndpoints({ addTagTypes: PAYMENT_TAGS })
  .injectEndpoints({
    endpoints: (build) => ({
      submitPayment: build.mutation<
        { id: string },
        PaymentRequest & {
          idempotencyKey: string;
          credential: PaymentCredential;
        }
      >({
        query: ({ path, body, idempotencyKey, credential }) => ({
          url: path,
          method: "POST",
          body: { ...body, ...credential },
          headers: { "Idempotency-Key": idempotencyKey },
        }),
        invalidatesTags: PAYMENT_TAGS,
      }),
    }),
  });
