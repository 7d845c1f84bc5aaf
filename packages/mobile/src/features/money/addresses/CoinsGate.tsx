import {
  useListNetworksQuery,
  type AssetNetworkResponse,
  type PortfolioResponse,
} from "@canji/api-client";
import type { ReactNode } from "react";

import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";

const POLL_INTERVAL_MS = 30_000;

export type CoinCatalogue = {
  portfolio: PortfolioResponse;
  /** Each coin on each network that the server offers. */
  networks: AssetNetworkResponse[];
};

type CoinsGateProps = {
  title: string;
  /** Stays above the loading and failed states. */
  header?: ReactNode;
  skeleton?: ReactNode;
  children: (catalogue: CoinCatalogue) => ReactNode;
};

/** A `PortfolioGate` for a screen that also needs the networks. */
export function CoinsGate({
  title,
  header,
  skeleton,
  children,
}: CoinsGateProps) {
  const query = useListNetworksQuery(
    undefined,
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  const networks = query.data?.items;
  return networks ? (
    <PortfolioGate title={title}>
      {(portfolio) => children({ portfolio, networks })}
    </PortfolioGate>
  ) : (
    <Screen title={title}>
      {header}
      <QueryView
        query={query}
        subject="the coin networks"
        skeleton={skeleton}
      />
    </Screen>
  );
}
