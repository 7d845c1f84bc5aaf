import { screen, waitFor } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

it("says that a receipt was not shared, and shares its image on the next try", async () => {
  const { services } = await openWallet({ balances: { BTC: "0.01" } });
  const shareFile = jest.mocked(services.sharing.shareFile);
  shareFile.mockRejectedValueOnce(new Error("No space left on device"));
  await pressControl(/Received Bitcoin/);

  await pressControl("Share receipt");
  await screen.findByText(/^The receipt wasn’t shared\./);
  await pressControl("Share receipt");

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
  expect(shareFile.mock.lastCall[0]).toMatchObject({
    name: expect.stringMatching(/^canji-receipt-CJ-.*\.png$/),
    mimeType: "image/png",
  });
});
