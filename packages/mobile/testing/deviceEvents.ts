import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

import { emitAppState } from "./actions";

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

export function leaveApp(durationMs: number) {
  return act(async () => {
    const startTime = Date.now();
    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(startTime);
    emitAppState("background");
    dateSpy.mockReturnValue(startTime + durationMs);
    emitAppState("active");
    dateSpy.mockRestore();
  });
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}
