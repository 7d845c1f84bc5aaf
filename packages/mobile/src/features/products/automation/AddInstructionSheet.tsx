import type {
  AssetCode,
  OrderType,
  PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { AssetSheet } from "@/components/AssetSheet";
import type { IconName } from "@/components/Icon";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Sheet } from "@/components/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePortfolio } from "@/hooks/usePortfolio";
import { useToast } from "@/hooks/useToast";
import type { NairaTrade, Timing } from "@/routes/automation";
import { isCoin } from "@/utils/currencies";

import { getTradeParams } from "./nairaTrade";
import { DEFAULT_DURATION } from "./OrderFields";
import { createRecurrence } from "./recurrence";
import {
  findCurrentPrice,
  getTriggerCurrency,
  offsetPrice,
} from "./triggerPrice";
import { DEFAULT_OFFSET_PERCENT } from "./usePriceEntry";

type AssetAction = {
  icon: IconName;
  label: string;
  needsCoin?: boolean;
  openForm: (assetCode: AssetCode) => void;
};

type AddInstructionSheetProps = {
  /** Limits the choices to those that concern this asset. */
  assetCode?: AssetCode;
  earliestRunDate: string;
  isOpen: boolean;
  onClose: () => void;
};

/** Opens the usual form of a payment, with its When row already set. */
export function AddInstructionSheet({
  assetCode,
  earliestRunDate,
  ...sheetProps
}: AddInstructionSheetProps) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const portfolio = usePortfolio().data;
  const [assetPicker, setAssetPicker] = useState<{
    action: AssetAction;
    isOpen: boolean;
  }>();
  const repeat: Timing = {
    kind: "repeat",
    recurrence: createRecurrence("monthly", earliestRunDate),
  };

  function openTrade(trade: NairaTrade, timing: Timing | undefined) {
    navigation.navigate("Trade", { ...getTradeParams(trade), timing });
  }

  function openOrder(type: OrderType, code: AssetCode) {
    const trade = { type, assetCode: code };
    openTrade(trade, portfolio && createOrderTiming(trade, portfolio));
  }

  function openBills() {
    navigation.popTo("Tabs", { screen: "Bills" });
    showToast("Choose a bill, then tap When.");
  }

  const assetActions: AssetAction[] = [
    {
      icon: "trendingDown",
      label: "Buy at a price",
      openForm: (code) => openOrder("buy", code),
    },
    {
      icon: "trendingUp",
      label: "Sell at a price",
      openForm: (code) => openOrder("sell", code),
    },
    {
      icon: "repeat",
      label: "Repeat a buy",
      openForm: (code) => openTrade({ type: "buy", assetCode: code }, repeat),
    },
    {
      icon: "bell",
      label: "Set a price alert",
      openForm: (code) =>
        navigation.navigate("NewPriceAlert", { assetCode: code }),
    },
    {
      icon: "arrowCircleUp",
      label: "Cash out automatically",
      needsCoin: true,
      openForm: (code) => navigation.navigate("CashOut", { assetCode: code }),
    },
  ];

  function selectAction(action: AssetAction) {
    sheetProps.onClose();
    if (assetCode) {
      action.openForm(assetCode);
    } else {
      setAssetPicker({ action, isOpen: true });
    }
  }

  return (
    <>
      <Sheet {...sheetProps} title="What would you like to set up?">
        <MenuGroup>
          {assetActions
            .filter((action) => !assetCode || acceptsAsset(action, assetCode))
            .map((action) => (
              <MenuRow
                key={action.label}
                icon={action.icon}
                label={action.label}
                onPress={() => selectAction(action)}
              />
            ))}
        </MenuGroup>
        {!assetCode && (
          <MenuGroup>
            <MenuRow icon="flash" label="Repeat a bill" onPress={openBills} />
            <MenuRow
              icon="creditCard"
              label="Repeat a withdrawal"
              onPress={() =>
                navigation.navigate("Withdraw", {
                  sourceAsset: "NGN",
                  timing: repeat,
                })
              }
            />
            <MenuRow
              icon="people"
              label="Repeat a transfer"
              onPress={() =>
                navigation.navigate("Transfer", { timing: repeat })
              }
            />
          </MenuGroup>
        )}
      </Sheet>
      {assetPicker && portfolio && (
        <AssetSheet
          title={assetPicker.action.label}
          isOpen={assetPicker.isOpen}
          balances={portfolio.balances.filter((balance) =>
            acceptsAsset(assetPicker.action, balance.assetCode),
          )}
          value={undefined}
          onSelect={assetPicker.action.openForm}
          onClose={() => setAssetPicker({ ...assetPicker, isOpen: false })}
        />
      )}
    </>
  );
}

function acceptsAsset(
  { needsCoin }: AssetAction,
  assetCode: AssetCode,
): boolean {
  return needsCoin ? isCoin(assetCode) : assetCode !== "NGN";
}

function createOrderTiming(
  trade: NairaTrade,
  portfolio: PortfolioResponse,
): Timing | undefined {
  const currency = getTriggerCurrency(portfolio.baseCurrency, trade.assetCode);
  const currentPrice = findCurrentPrice(portfolio, { ...trade, currency });
  if (currentPrice === null) {
    return undefined;
  }
  const isBuy = trade.type === "buy";
  return {
    kind: "order",
    trigger: {
      ...trade,
      currency,
      condition: isBuy ? "at_or_below" : "at_or_above",
      triggerPrice: offsetPrice(
        currentPrice,
        isBuy ? -DEFAULT_OFFSET_PERCENT : DEFAULT_OFFSET_PERCENT,
      ),
      durationDays: DEFAULT_DURATION,
    },
  };
}
