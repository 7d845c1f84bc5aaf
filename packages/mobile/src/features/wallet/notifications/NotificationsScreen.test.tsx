import { screen, waitFor } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

it("opens the ticket of a support reply", async () => {
  const { customer } = await openWallet();
  const ticket = await simulator.sendRequest(
    "POST",
    "/v1/support/tickets",
    { subject: "Late payout", body: "Where is it?" },
    customer,
  );
  await simulator.sendRequest("POST", `/dev/tickets/${ticket.id}/answer`, {
    body: "It has arrived.",
  });

  await pressControl(/^Notifications/);
  await pressControl(/^Unread. Support replied/);

  expect(await screen.findByText("It has arrived.")).toBeOnTheScreen();
});

it("marks every notification as read", async () => {
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("Notifications, 1 unread");
  await screen.findByLabelText(/^Unread/);

  await pressControl("Read all");

  await waitFor(() =>
    expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0),
  );
});

it("hides the amounts in the inbox while balances are hidden", async () => {
  await openWallet({ balances: { NGN: "5000", BTC: "0.0123" } });
  await pressControl("Hide balances");

  await pressControl("Notifications, 2 unread");

  expect(await screen.findAllByLabelText(/^Unread.*••••/)).toHaveLength(2);
  expect(screen.queryByText(/5,000|0\.0123/)).toBeNull();
});

it("saves a notification choice on the server", async () => {
  const { customer } = await openWallet();
  await pressControl("Notifications");
  await pressControl("Choose your alerts");

  await pressControl(/^Loans/, "switch");

  await waitFor(async () => {
    const { items } = await simulator.sendRequest(
      "GET",
      "/v1/notification-preferences",
      undefined,
      customer,
    );
    expect(items).toContainEqual({
      category: "loan",
      isPushEnabled: false,
      isRequired: false,
    });
  });
});
