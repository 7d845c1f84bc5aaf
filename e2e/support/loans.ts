import type { Customer, Simulator } from "@canji/test-server";

export async function decideLoan(
  simulator: Simulator,
  customer: Customer,
  decision: "approve" | "reject",
  reason?: string,
) {
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/loans",
    undefined,
    customer,
  );
  return simulator.sendRequest(
    "POST",
    `/dev/loans/${items[0].id}/${decision}`,
    { reason },
  );
}
