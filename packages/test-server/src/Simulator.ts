import { randomUUID } from "node:crypto";

import { create, type AxiosInstance } from "axios";

export type Customer = {
  userId: string;
  email: string;
  phone: string;
  pin: string;
  accessToken: string;
};

export type CustomerOptions = {
  kycTier?: number;
  legalName?: string;
  balances?: Record<string, string>;
};

/** A client of the dev server's /dev routes, for test set-up. */
export class Simulator {
  private readonly client: AxiosInstance;
  private readonly changedRailNames = new Set<string>();

  constructor(readonly url: string) {
    // Node would otherwise reuse a connection that the server is closing for being idle.
    this.client = create({ baseURL: url, headers: { Connection: "close" } });
  }

  /** Calls any route, as `customer` if one is given, and returns its body. */
  async sendRequest(
    method: string,
    url: string,
    data?: object,
    customer?: Customer,
  ) {
    const headers = customer && {
      Authorization: `Bearer ${customer.accessToken}`,
      "Idempotency-Key": randomUUID(),
    };
    const response = await this.client.request({
      method,
      url,
      data,
      headers,
      validateStatus: null,
    });
    if (response.status >= 400) {
      throw new Error(
        `${method} ${url}: status=${response.status} body=${JSON.stringify(response.data)}`,
      );
    }
    return response.data;
  }

  createCustomer(options: CustomerOptions = {}): Promise<Customer> {
    return this.sendRequest("POST", "/dev/users", options);
  }

  depositFunds({ userId }: Customer, amount: string, assetCode = "NGN") {
    return this.sendRequest("POST", "/dev/deposits", {
      userId,
      assetCode,
      amount,
    });
  }

  sendPayment(customer: Customer, url: string, data: object = {}) {
    return this.sendRequest(
      "POST",
      url,
      { pin: customer.pin, ...data },
      customer,
    );
  }

  async listTransactions(customer: Customer, type: string) {
    return (
      await this.sendRequest(
        "GET",
        `/v1/transactions?type=${type}`,
        undefined,
        customer,
      )
    ).items;
  }

  async getAvailable(customer: Customer, assetCode: string): Promise<string> {
    const { balances } = await this.sendRequest(
      "GET",
      "/v1/portfolio",
      undefined,
      customer,
    );
    return balances.find(
      (balance: { assetCode: string }) => balance.assetCode === assetCode,
    ).available;
  }

  /** Returns the code in the latest SMS or e-mail that `destination` received. */
  async getLatestCode(destination: string): Promise<string> {
    const { items } = await this.sendRequest(
      "GET",
      `/dev/messages?to=${encodeURIComponent(destination)}`,
    );
    return items[0].text.split(" ")[0];
  }

  setInventory(assetCode: string, amount: string) {
    return this.sendRequest("PUT", `/dev/inventory/${assetCode}`, { amount });
  }

  advanceClock(seconds: number) {
    return this.sendRequest("POST", "/dev/clock/advance", { seconds });
  }

  setRailMode(
    railName: string,
    mode: "succeed" | "pending" | "fail" | "timeout",
  ) {
    this.changedRailNames.add(railName);
    return this.sendRequest("PUT", `/dev/rails/${railName}`, { mode });
  }

  /** Undoes `setRailMode`, because the tests of one worker share a server. */
  async resetRails() {
    await Promise.all(
      [...this.changedRailNames].map((railName) =>
        this.setRailMode(railName, "succeed"),
      ),
    );
    if (this.changedRailNames.has("prices")) {
      await this.advanceClock(60);
    }
    this.changedRailNames.clear();
  }
}
