import { toApiError } from "@canji/api-client";

import { Banner, ErrorBanner } from "@/components/Banner";

/** Shows why a nickname or bank account was not saved. Their maximum is a count, not an amount. */
export function SaveErrorBanner({ error }: { error: unknown }) {
  const { code, details } = toApiError(error);
  const noun = details.field === "nickname" ? "nicknames" : "accounts";
  return code === "above_maximum" ? (
    <Banner
      tone="danger"
      message={`You can save up to ${details.limit} ${noun}. Remove one first.`}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
