import {
  api,
  hasErrorCode,
  type TransactionResponse,
  type TransactionSummary,
  type VirtualAccountDetails,
  type VirtualAccountResponse,
} from "@canji/api-client";
import { createSlice } from "@reduxjs/toolkit";

const RECENT_TRANSACTION_COUNT = 20;
const TOKEN_PURCHASE_COUNT = 5;

/** The fields beyond the summary are present once the receipt has been opened online. */
type CachedTransaction = TransactionSummary &
  Partial<TransactionResponse> & { loadedAt: number };

type OfflineCache = {
  virtualAccount: VirtualAccountDetails | null;
  /** The newest transaction is first. */
  transactions: CachedTransaction[];
};

const initialState: OfflineCache = { virtualAccount: null, transactions: [] };

const {
  getOfflineRecords,
  getTransaction,
  getVirtualAccount,
  listTransactions,
} = api.endpoints;

/** The account number, recent receipts and electricity tokens. It is persisted for offline use. */
export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(
        getOfflineRecords.matchFulfilled,
        (state, { payload, meta }) => {
          state.virtualAccount = payload.virtualAccount;
          storeTransactions(
            state,
            payload.transactions,
            meta.fulfilledTimeStamp,
          );
        },
      )
      .addMatcher(getVirtualAccount.matchFulfilled, (state, { payload }) => {
        state.virtualAccount = getAccountDetails(payload);
      })
      .addMatcher(getVirtualAccount.matchRejected, (state, { payload }) => {
        if (hasErrorCode(payload, "rail_paused")) {
          state.virtualAccount = null;
        }
      })
      .addMatcher(getTransaction.matchFulfilled, (state, { payload, meta }) =>
        storeTransactions(state, [payload], meta.fulfilledTimeStamp),
      )
      .addMatcher(listTransactions.matchFulfilled, (state, { payload, meta }) =>
        storeTransactions(state, payload.items, meta.fulfilledTimeStamp),
      ),
});

/** Returns null until the account is active. */
export function getAccountDetails({
  accountNumber,
  bankName,
  accountName,
}: VirtualAccountResponse): VirtualAccountDetails | null {
  return accountNumber && bankName && accountName
    ? { accountNumber, bankName, accountName }
    : null;
}

export function hasTokens({ details }: TransactionSummary): boolean {
  return details.kind === "bill" && details.tokens.length > 0;
}

function storeTransactions(
  state: OfflineCache,
  transactions: TransactionSummary[],
  loadedAt: number,
) {
  const transactionById = new Map(
    state.transactions.map((cached) => [cached.id, cached]),
  );
  for (const transaction of transactions) {
    const cached = transactionById.get(transaction.id);
    // A slow reply must not replace a newer status, and a new status outdates the stored timeline.
    if (
      !cached ||
      Date.parse(cached.updatedAt) <= Date.parse(transaction.updatedAt)
    ) {
      const isSameStep = cached?.latestStep === transaction.latestStep;
      transactionById.set(transaction.id, {
        ...(isSameStep && cached),
        ...transaction,
        loadedAt,
      });
    }
  }

  const sortedTransactions = [...transactionById.values()].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const tokenPurchases = sortedTransactions
    .filter(hasTokens)
    .slice(0, TOKEN_PURCHASE_COUNT);
  state.transactions = sortedTransactions.filter(
    (transaction, index) =>
      index < RECENT_TRANSACTION_COUNT || tokenPurchases.includes(transaction),
  );
}
