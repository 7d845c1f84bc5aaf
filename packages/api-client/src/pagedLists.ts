import {
  api,
  type addTagTypes,
  type ListBlockedRequestersApiResponse,
  type ListInstructionEventsApiResponse,
  type ListInvestmentsApiResponse,
  type ListLoanRepaymentsApiArg,
  type ListLoanRepaymentsApiResponse,
  type ListLoansApiResponse,
  type ListNotificationsApiResponse,
  type ListPaymentRequestsApiResponse,
  type ListRemittancesApiResponse,
  type ListTicketsApiResponse,
  type ListTransactionsApiArg,
  type ListTransactionsApiResponse,
} from "./generated";

/** The first page has the empty cursor. */
type Cursor = string;

export type Page<Item> = { items: Item[]; nextCursor: Cursor | null };

const PAGING_OPTIONS = {
  initialPageParam: "",
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

function definePagedQuery(
  url: string,
  ...tags: (typeof addTagTypes)[number][]
) {
  return {
    infiniteQueryOptions: PAGING_OPTIONS,
    query: (request: { queryArg: object | void; pageParam: Cursor }) => ({
      url,
      params: { ...request.queryArg, cursor: request.pageParam || undefined },
    }),
    providesTags: tags,
  };
}

/** The routes that the app scrolls through with `PagedList`. */
export const { endpoints: pagedLists } = api.injectEndpoints({
  endpoints: (build) => ({
    blockedRequesters: build.infiniteQuery<
      ListBlockedRequestersApiResponse,
      void,
      Cursor
    >(definePagedQuery("/v1/blocked-requesters", "PaymentRequests")),
    instructionEvents: build.infiniteQuery<
      ListInstructionEventsApiResponse,
      string,
      Cursor
    >({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg: instructionId, pageParam }) => ({
        url: `/v1/instructions/${encodeURIComponent(instructionId)}/events`,
        params: { cursor: pageParam || undefined },
      }),
      providesTags: ["Instructions", "Transactions"],
    }),
    investments: build.infiniteQuery<ListInvestmentsApiResponse, void, Cursor>(
      definePagedQuery("/v1/investments", "Investments"),
    ),
    loanRepayments: build.infiniteQuery<
      ListLoanRepaymentsApiResponse,
      ListLoanRepaymentsApiArg,
      Cursor
    >(definePagedQuery("/v1/loan-repayments", "Loans")),
    loans: build.infiniteQuery<ListLoansApiResponse, void, Cursor>(
      definePagedQuery("/v1/loans", "Loans"),
    ),
    notifications: build.infiniteQuery<
      ListNotificationsApiResponse,
      void,
      Cursor
    >(definePagedQuery("/v1/notifications", "Notifications")),
    paymentRequests: build.infiniteQuery<
      ListPaymentRequestsApiResponse,
      void,
      Cursor
    >(
      definePagedQuery(
        "/v1/payment-requests",
        "PaymentRequests",
        "Transactions",
      ),
    ),
    remittances: build.infiniteQuery<ListRemittancesApiResponse, void, Cursor>(
      definePagedQuery("/v1/remittances", "Remittances"),
    ),
    tickets: build.infiniteQuery<ListTicketsApiResponse, void, Cursor>(
      definePagedQuery("/v1/support/tickets", "Support"),
    ),
    transactions: build.infiniteQuery<
      ListTransactionsApiResponse,
      ListTransactionsApiArg,
      Cursor
    >(definePagedQuery("/v1/transactions", "Transactions")),
  }),
});
