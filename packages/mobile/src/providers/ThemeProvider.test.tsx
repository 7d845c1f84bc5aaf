import { waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

import { nativeAppearance } from "@/services/appearance";

it("passes the appearance setting to the system", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openWallet({}, { appearance: nativeAppearance });
  await pressControl("Settings");
  await pressControl(/^Appearance/);

  await pressControl("Dark", "radio");

  await waitFor(() =>
    expect(setColorScheme.mock.calls).toEqual([["unspecified"], ["dark"]]),
  );
});
