import { useAppSelector } from "@/store/hooks";

/** For a percentage or colour that reveals a balance. `AmountText` hides amounts by itself. */
export function useAreBalancesHidden(): boolean {
  return useAppSelector((state) => state.preferences.areBalancesHidden);
}
