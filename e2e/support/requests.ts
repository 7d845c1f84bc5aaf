import type { Customer, Simulator } from "@canji/test-server";

export const AMINA = { kycTier: 1, legalName: "Amina Bello" };

/** Creates a request for ₦12,000 unless `terms` say otherwise. It is a link without `payerPhone`. */
export function requestPayment(
  simulator: Simulator,
  requester: Customer,
  terms: object = {},
) {
  return simulator.sendRequest(
    "POST",
    "/v1/payment-requests",
    {
      assetCode: "NGN",
      amount: "12000",
      note: "Your share of the generator fuel",
      ...terms,
    },
    requester,
  );
}
