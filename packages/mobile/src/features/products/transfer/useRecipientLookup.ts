import { useLookUpRecipientQuery } from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query/react";

import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { normalizePhone } from "@/utils/phone";

/** `recipient` is defined only while it matches `phoneText`. */
export function useRecipientLookup(phoneText: string) {
  const phone = normalizePhone(phoneText);
  // Lookups are rate-limited, and the start of a mobile number can be a valid landline number.
  const debouncedPhone = useDebouncedInput(phone);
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
