import type { ColorName } from "@/theme";
import { Decimal, isPositive } from "@/utils/decimal";

export function getChangeColor(change: string): ColorName {
  if (Decimal(change).eq(0)) {
    return "textMuted";
  }
  return isPositive(change) ? "success" : "danger";
}
