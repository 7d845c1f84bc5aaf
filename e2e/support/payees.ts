import type { Customer, Simulator } from "@canji/test-server";

export const MOTHER_ACCOUNT = {
  bankCode: "058",
  accountNumber: "0198764321",
  accountName: "Ngozi Okafor",
};

/** Makes a payment through the API, and gives its payee `nickname`. */
export async function payPayee(
  simulator: Simulator,
  customer: Customer,
  path: string,
  { nickname = null, ...body }: Record<string, unknown>,
) {
  const { counterpartyId } = await simulator.sendPayment(customer, path, body);
  await simulator.sendRequest(
    "PUT",
    "/v1/nicknames",
    { counterpartyId, nickname },
    customer,
  );
}
