import { useAppSelector } from "@/store/hooks";

export function useIsForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}
