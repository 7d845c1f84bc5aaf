import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { Easing, useReducedMotion } from "react-native-reanimated";

import { Decimal } from "@/utils/decimal";

import { AmountText, type AmountTextProps } from "./AmountText";

const COUNT_DURATION_MS = 600;
const easeProgress = Easing.out(Easing.cubic);

/** An `AmountText` that counts up to a larger amount. Any other change shows at once. */
export function AnimatedAmount({ amount, code, ...props }: AmountTextProps) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [displayed, setDisplayed] = useState({ amount, code });
  const isCounting =
    isFocused &&
    !isMotionReduced &&
    code === displayed.code &&
    Decimal(amount).gt(displayed.amount);
  const getDisplayedAmount = useEffectEvent(() => displayed.amount);

  if (!isCounting && (amount !== displayed.amount || code !== displayed.code)) {
    setDisplayed({ amount, code });
  }

  useEffect(() => {
    if (isCounting) {
      return animateCount(getDisplayedAmount(), amount, (value) =>
        setDisplayed({ amount: value, code }),
      );
    }
  }, [amount, code, isCounting]);

  return <AmountText {...props} {...displayed} />;
}

/** Calls `onFrame` until it has passed it exactly `endAmount`. Returns a function that cancels. */
function animateCount(
  startAmount: string,
  endAmount: string,
  onFrame: (amount: string) => void,
) {
  const startTimeMs = performance.now();
  const difference = Decimal(endAmount).minus(startAmount);
  let frameId = requestAnimationFrame(drawFrame);

  function drawFrame() {
    const progress = (performance.now() - startTimeMs) / COUNT_DURATION_MS;
    if (progress >= 1) {
      onFrame(endAmount);
      return;
    }
    onFrame(
      difference.times(easeProgress(progress)).plus(startAmount).toFixed(),
    );
    frameId = requestAnimationFrame(drawFrame);
  }
  return () => cancelAnimationFrame(frameId);
}
