import { useAppSelector } from "@/store/hooks";

/** A percentage or colour that reveals a balance needs this check. `AmountText` hides amounts by itself. */
export function useAreBalancesHidden(): boolean {
  return useAppSelector((state) => state.preferences.areBalancesHidden);
}
