import { useLookUpRecipientQuery } from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useDebounce } from "use-debounce";

import { normalizePhone } from "@/utils/phone";

const DEBOUNCE_MS = 300;

/** `recipient` is defined only while it matches `phoneText`. */
export function useRecipientLookup(phoneText: string) {
  const phone = normalizePhone(phoneText);
  // Lookups are rate-limited, and the start of a mobile number can be a valid landline number.
  const [debouncedPhone] = useDebounce(phone, DEBOUNCE_MS);
  const { currentData, error, refetch } = useLookUpRecipientQuery(
    phone && phone === debouncedPhone
      ? { recipientLookupRequest: { phone } }
      : skipToken,
    { refetchOnFocus: false },
  );

  return {
    recipient: currentData,
    error: currentData ? undefined : error,
    isLoading: phone !== null && !currentData && !error,
    retryLookup: refetch,
  };
}
