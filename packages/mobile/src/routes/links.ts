import type { NotificationCategory } from "@canji/api-client";

import type { RootParamList } from ".";

export type LinkRoute = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

type Link = {
  /** A URL of the form `/<path>/<id>`. app.config.ts and the server's well_known.py list it too. */
  path?: string;
  /** A notification of this category, whose `resourceId` is the id. */
  category?: NotificationCategory;
  buildRoute?: (id: string) => LinkRoute;
  /** Opens if there is no id or no `buildRoute`. */
  defaultRoute?: LinkRoute;
};

/** Everything that a URL or a notification can open. None of these routes pays by itself. */
const LINKS: Link[] = [
  {
    path: "request",
    category: "payment_request",
    buildRoute: (requestId) => ({
      name: "PaymentRequest",
      params: { requestId },
    }),
  },
  {
    path: "r",
    buildRoute: (token) => ({ name: "SharedReceipt", params: { token } }),
  },
  {
    category: "transaction",
    buildRoute: (transactionId) => ({
      name: "Transaction",
      params: { transactionId },
    }),
    // Only the news of a virtual account has this category and no transaction.
    defaultRoute: { name: "Fund" },
  },
  {
    category: "instruction",
    buildRoute: (instructionId) => ({
      name: "Instruction",
      params: { instructionId },
    }),
    defaultRoute: { name: "ComingUp" },
  },
  {
    category: "price_alert",
    buildRoute: (alertId) => ({ name: "PriceAlert", params: { alertId } }),
  },
  {
    category: "remittance",
    buildRoute: (transferId) => ({
      name: "RemittanceTransfer",
      params: { transferId },
    }),
  },
  {
    category: "loan",
    buildRoute: (loanId) => ({ name: "Loan", params: { loanId } }),
  },
  {
    category: "support",
    buildRoute: (ticketId) => ({ name: "Ticket", params: { ticketId } }),
  },
  { category: "identity", defaultRoute: { name: "Identity" } },
  { category: "security", defaultRoute: { name: "Settings" } },
];

// The host is ignored: the id is only ever sent to our own server, which does not know a forged one.
const URL_PATTERN =
  /(?:[a-z\d][\w.:-]{0,253}|canji:\/)\/(\w+)\/([\w-]{16,64})(?![\w-])/gi;

/** Returns the route of the first Canji link in a URL, a pasted message or a scanned code. */
export function findLinkRoute(text: string): LinkRoute | undefined {
  for (const [, path = "", id = ""] of text.matchAll(URL_PATTERN)) {
    const link = LINKS.find((entry) => entry.path === path.toLowerCase());
    if (link) {
      return link.buildRoute?.(id);
    }
  }
}

/** A category that only a newer server knows opens the inbox. */
export function getNotificationRoute(
  category: string,
  resourceId: string | null | undefined,
): LinkRoute {
  const link = LINKS.find((entry) => entry.category === category);
  const resourceRoute = resourceId ? link?.buildRoute?.(resourceId) : undefined;
  return resourceRoute ?? link?.defaultRoute ?? { name: "Notifications" };
}
