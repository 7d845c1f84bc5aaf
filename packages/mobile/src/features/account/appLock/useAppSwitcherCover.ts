import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { RootParamList } from "@/routes";

// These screens show no balance, and people pass them on as screenshots.
const UNCOVERED_ROUTES: readonly string[] = [
  "Result",
  "Transaction",
  "Receive",
  "Fund",
  "PaymentRequest",
] satisfies (keyof RootParamList)[];

/** Returns a function to call whenever the current route changes. */
export function useAppSwitcherCover(
  navigationRef: NavigationContainerRefWithCurrent<RootParamList>,
): () => void {
  const { screenPrivacy } = useServices();
  const [isCovered, setIsCovered] = useState(true);

  useEffect(() => {
    if (isCovered) {
      void screenPrivacy.enableCover();
      return () => void screenPrivacy.disableCover();
    }
  }, [isCovered, screenPrivacy]);

  return () =>
    setIsCovered(
      !UNCOVERED_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? ""),
    );
}
