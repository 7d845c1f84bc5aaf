import { useEffect, useState } from "react";

import { ToggleRow } from "@/components/Menu";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferencesSlice";

export function BiometricsRow() {
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
  const isEnabled = useAppSelector(
    (state) => state.preferences.areBiometricsEnabled,
  );
  const isForeground = useIsForeground();
  const [isEnrolled, setIsEnrolled] = useState(false);
  const [hasScreenLock, setHasScreenLock] = useState(false);

  // Runs again on a return from the phone's settings, where the user may have enrolled.
  useEffect(() => {
    void biometrics.isEnrolled().then(setIsEnrolled);
    void biometrics.hasScreenLock().then(setHasScreenLock);
  }, [biometrics, isForeground]);

  async function changeSetting(areBiometricsEnabled: boolean) {
    if (await biometrics.authenticateUser("Confirm it’s you")) {
      dispatch(preferencesChanged({ areBiometricsEnabled }));
    }
  }

  const purpose = isEnrolled
    ? "To open Canji and before you pay"
    : "To open Canji";
  return (
    <ToggleRow
      icon="shield"
      label={isEnrolled ? "Fingerprint or face" : "Screen lock"}
      description={hasScreenLock ? purpose : "Not set up on this phone"}
      value={hasScreenLock && isEnabled}
      disabled={!hasScreenLock}
      onChange={changeSetting}
    />
  );
}
