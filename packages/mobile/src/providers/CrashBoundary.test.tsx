import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

const RENDER_ERROR = new Error("render failure");

async function crashApp() {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const getPrice = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const { services } = await openWallet({}, { priceSource: { getPrice } });
  await pressControl("Buy");
  await screen.findByText("Something went wrong");
  // React logs the error that a boundary catches, and nothing else may be logged.
  expect(logError.mock.calls.map(([_format, error]) => error)).toEqual([
    RENDER_ERROR,
  ]);
  logError.mockRestore();
  return services;
}

it("reports a render error", async () => {
  const { crashReporter } = await crashApp();

  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it("returns to Home after a render error", async () => {
  await crashApp();

  await pressControl("Back to Home");

  expect(await screen.findByText("Total balance")).toBeOnTheScreen();
});
