import { createMigrate, type PersistedState } from "redux-persist";

import type { PaymentState, SentPayment } from "./paymentSlice";
import type { WalletCache } from "./walletCacheSlice";

type Version1State = NonNullable<PersistedState> & {
  payment?: { unresolvedPayment: SentPayment | null };
  walletCache?: WalletCache;
};

/** A change to the shape of a persisted slice needs a new version and a migration to it. */
export const STATE_VERSION = 2;

export const migrateState = createMigrate({ 2: assignPaymentToUser });

/** Version 1 stored one payment without a `userId`, for the user of the cached profile. */
function assignPaymentToUser(state: Version1State | undefined) {
  const unresolvedPayment = state?.payment?.unresolvedPayment;
  const userId = state?.walletCache?.profile?.id;
  const payment: PaymentState = {
    sentPayments:
      unresolvedPayment && userId ? [{ ...unresolvedPayment, userId }] : [],
  };
  return state && { ...state, payment };
}
