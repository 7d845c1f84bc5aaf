import type { PortfolioResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import { usePortfolio } from "@/hooks/usePortfolio";

import { QueryView } from "./QueryView";
import { Screen } from "./Screen";
import type { ScreenHeaderProps } from "./ScreenHeader";

type PortfolioGateProps = ScreenHeaderProps & {
  children: (portfolio: PortfolioResponse) => ReactNode;
};

/** Renders a screen that needs the portfolio, or a loading or failed screen until there is one. */
export function PortfolioGate({
  children,
  ...headerProps
}: PortfolioGateProps) {
  const portfolio = usePortfolio();
  return portfolio.data ? (
    children(portfolio.data)
  ) : (
    <Screen {...headerProps}>
      <QueryView query={portfolio} subject="your balances" />
    </Screen>
  );
}
