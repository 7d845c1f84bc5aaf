import { StackActions } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Keypad } from "@/components/Keypad";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useProfile } from "@/hooks/useProfile";
import type { RootParamList, ScreenProps } from "@/routes";
import type { Recurrence, Timing } from "@/routes/automation";

import { getOrderVerb } from "./describeInstruction";
import { OrderFields, useOrderEntry } from "./OrderFields";
import { createRecurrence, getFrequencyLabel } from "./recurrence";
import { RecurrenceFields } from "./RecurrenceFields";
import { getTriggerCurrency } from "./triggerPrice";
import { useOverview } from "./useOverview";

const SEGMENTS = [
  { value: "now", label: "Now" },
  { value: "order", label: "At a price" },
  { value: "repeat", label: "Repeat" },
] as const;

type Mode = (typeof SEGMENTS)[number]["value"];

export function WhenScreen({ navigation, route }: ScreenProps<"When">) {
  const { returnRoute, timing, cost, trade } = route.params;
  const isCompact = useIsCompactHeight();
  // A payment has only one alternative to now, so the screen opens on it.
  const [mode, setMode] = useState<Mode>(
    timing?.kind ?? (trade ? "now" : "repeat"),
  );
  const order = useInitialOrderEntry(route.params);
  const overviewQuery = useOverview();
  const earliestDate = overviewQuery.data?.rules.earliestRunDate;
  const [chosenRecurrence, setRecurrence] = useState(
    timing?.kind === "repeat" ? timing.recurrence : undefined,
  );
  const recurrence: Recurrence | undefined =
    chosenRecurrence ??
    (earliestDate ? createRecurrence("monthly", earliestDate) : undefined);
  const verb = trade ? getOrderVerb(trade) : "Pay";
  const isAllowed = {
    now: true,
    order: trade !== undefined,
    repeat: trade?.type !== "sell",
  };

  function applyTiming(nextTiming: Timing | undefined) {
    navigation.dispatch(
      StackActions.popTo(returnRoute, { timing: nextTiming }, { merge: true }),
    );
  }

  function renderButton() {
    if (mode === "now" || (mode === "order" && order.price.isMet)) {
      const label = mode === "now" ? `${verb} now` : `${verb} now instead`;
      return <Button label={label} onPress={() => applyTiming(undefined)} />;
    }
    if (mode === "order") {
      return (
        <Button
          label="Set price"
          disabled={!order.price.isValid}
          onPress={() => applyTiming({ kind: "order", trigger: order.trigger })}
        />
      );
    }
    return (
      recurrence && (
        <Button
          label={`Repeat ${getFrequencyLabel(recurrence.frequency).toLowerCase()}`}
          onPress={() => applyTiming({ kind: "repeat", recurrence })}
        />
      )
    );
  }

  return (
    <Screen
      title={`When should we ${verb.toLowerCase()}?`}
      gap={isCompact ? "sm" : "lg"}
      footer={
        <>
          {mode === "order" && <Keypad onKeyPress={order.price.pressKey} />}
          {renderButton()}
        </>
      }
    >
      <SegmentedControl
        segments={SEGMENTS.filter(({ value }) => isAllowed[value])}
        value={mode}
        onChange={setMode}
      />
      {mode === "now" && (
        <EmptyState
          symbol="bolt"
          title="Once, right away"
          message={
            trade
              ? "You get a live quote, and confirm it with your PIN."
              : "It goes as soon as you enter your PIN."
          }
        />
      )}
      {mode === "order" && <OrderFields entry={order} cost={cost} />}
      {mode === "repeat" && (
        <QueryView query={overviewQuery} subject="the calendar">
          {({ rules }) =>
            recurrence && (
              <RecurrenceFields
                recurrence={recurrence}
                earliestDate={rules.earliestRunDate}
                cost={cost}
                isBuy={trade !== undefined}
                onChange={setRecurrence}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

/** The entry is unused unless there is a `trade`. */
function useInitialOrderEntry({ timing, trade, cost }: RootParamList["When"]) {
  const { baseCurrency } = useProfile();
  const { type, assetCode } = trade ?? { type: "sell", assetCode: cost.code };
  return useOrderEntry(
    timing?.kind === "order"
      ? timing.trigger
      : {
          type,
          assetCode,
          currency: getTriggerCurrency(baseCurrency, assetCode),
        },
  );
}
