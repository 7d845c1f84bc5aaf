import type { BaseCurrency, PortfolioResponse } from "@canji/api-client";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import { useAppSelector } from "@/store/hooks";
import { sizes } from "@/theme";
import { isHeld } from "@/utils/balances";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";
import { formatLastUpdated } from "@/utils/formatDate";

type BalanceNoteProps = { portfolio: PortfolioResponse; isCurrent: boolean };

/** The line under the total: the gain of the last 24 hours, or why there is none. */
export function BalanceNote({ portfolio, isCurrent }: BalanceNoteProps) {
  const navigation = useAppNavigation();
  const updatedAt = useAppSelector(
    (state) => state.walletCache.portfolioUpdatedAt,
  );
  const { baseCurrency, dailyChange, dailyChangePct } = portfolio;

  if (!isCurrent && updatedAt) {
    return <NoteText>{formatLastUpdated(updatedAt)}</NoteText>;
  }
  if (portfolio.pricesStale) {
    return <NoteText>At the last prices we have</NoteText>;
  }
  if (dailyChange === null || dailyChangePct === null) {
    return (
      <NoteText>
        {portfolio.balances.some(isHeld)
          ? "Across all your assets"
          : "Welcome to Canji"}
      </NoteText>
    );
  }
  return (
    <Touchable
      accessibilityHint="Opens Performance"
      hitSlop={sizes.lineHitSlop}
      onPress={() => navigation.navigate("Performance", { period: "24h" })}
    >
      <HStack gap="xs">
        <NoteText>
          <DailyGain
            gain={dailyChange}
            gainPct={dailyChangePct}
            code={baseCurrency}
          />
          {" in 24h"}
        </NoteText>
        <Icon name="chevronRight" size={16} color="onHeaderMuted" />
      </HStack>
    </Touchable>
  );
}

type DailyGainProps = { gain: string; gainPct: string; code: BaseCurrency };

function DailyGain({ gain, gainPct, code }: DailyGainProps) {
  const amountProps = { amount: gain, code, variant: "label" } as const;
  if (useAreBalancesHidden()) {
    return <AmountText {...amountProps} color="onHeaderMuted" />;
  }
  if (Decimal(gain).eq(0)) {
    return "No gain or loss";
  }
  const color = isPositive(gain) ? "onHeaderSuccess" : "onHeaderDanger";
  const magnitudePct = Decimal(gainPct).abs().toFixed();
  return (
    <Text variant="label" color={color}>
      <AmountText {...amountProps} color={color} isSigned />
      {isPositive(magnitudePct) && ` (${formatPercent(magnitudePct)})`}
    </Text>
  );
}

function NoteText({ children }: PropsWithChildren) {
  return (
    <Text
      variant="label"
      color="onHeaderMuted"
      align="center"
      style={styles.text}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
