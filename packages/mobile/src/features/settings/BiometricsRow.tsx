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

  // Runs again on a return from the phone's settings, where the user may have enrolled.
  useEffect(() => {
    void biometrics.isEnrolled().then(setIsEnrolled);
  }, [biometrics, isForeground]);

  async function changeSetting(areBiometricsEnabled: boolean) {
    if (await biometrics.authenticateUser("Confirm it’s you")) {
      dispatch(preferencesChanged({ areBiometricsEnabled }));
    }
  }

  return (
    <ToggleRow
      icon="shield"
      label="Fingerprint or face"
      description={
        isEnrolled
          ? "To open Canji and before you pay"
          : "Not set up on this phone"
      }
      value={isEnrolled && isEnabled}
      disabled={!isEnrolled}
      onChange={changeSetting}
    />
  );
}
