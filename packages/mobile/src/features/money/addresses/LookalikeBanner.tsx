import type { ParsedAddressResponse } from "@canji/api-client";

import { Banner } from "@/components/Banner";

export function LookalikeBanner({ result }: { result: ParsedAddressResponse }) {
  return result.lookalikeLabel ? (
    <Banner
      tone="warning"
      title={`This isn’t “${result.lookalikeLabel}”.`}
      message="It starts and ends like that saved address, but the middle is different. Scammers do this, so check every character."
    />
  ) : null;
}
