import { api, type PasskeyAssertion, type ResourceType } from "./generated";

/** A money POST without its credential, as plain data that can be stored and sent again. */
export type PaymentRequest = {
  path: string;
  body: object;
  resourceType: ResourceType;
};

export type PaymentCredential =
  { pin: string } | { passkeyAssertion: PasskeyAssertion };

/** The cached data that any payment can change. */
export const PAYMENT_TAGS = [
  "Portfolio",
  "Transactions",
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
