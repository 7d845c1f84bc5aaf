import { AmountText, type AmountTextProps } from "@/components/AmountText";
import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";

import { getChangeColor } from "./changeColor";

/** A signed gain or loss. Its colour is hidden with its amount. */
export function GainText(props: Omit<AmountTextProps, "color">) {
  const color = useAreBalancesHidden() ? "text" : getChangeColor(props.amount);
  return <AmountText {...props} color={color} isSigned />;
}
