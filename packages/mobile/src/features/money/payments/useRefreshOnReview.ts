import { api } from "@canji/api-client";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Reloads the data behind a payment's blockers at review, unless the socket keeps it current. */
export function useRefreshOnReview(isReviewing: boolean): void {
  const dispatch = useAppDispatch();
  const needsRefresh = useAppSelector(
    (state) => isReviewing && !state.connection.isSocketOpen,
  );

  useEffect(() => {
    if (needsRefresh) {
      dispatch(
        api.util.invalidateTags([
          "Profile",
          "Portfolio",
          "BankAccounts",
          "Loans",
        ]),
      );
    }
  }, [dispatch, needsRefresh]);
}
