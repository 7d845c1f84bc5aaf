import { useGetAppVersionQuery } from "@canji/api-client";
import type { PropsWithChildren } from "react";

import { useServices } from "@/hooks/useServices";

import { UpdateScreen } from "./UpdateScreen";

/**
 * Replaces the app once the server reports that the installed version is below its minimum.
 * The app draws without waiting for that reply, so Home still opens at once and offline.
 */
export function UpdateGate({ children }: PropsWithChildren) {
  const { appVersion } = useServices();
  const { data } = useGetAppVersionQuery({ installedVersion: appVersion });

  return data?.isUpdateRequired ? (
    <UpdateScreen requirement={data} />
  ) : (
    children
  );
}
