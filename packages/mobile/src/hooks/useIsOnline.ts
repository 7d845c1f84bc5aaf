import { useAppSelector } from "@/store/hooks";

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.api.config.online);
}
