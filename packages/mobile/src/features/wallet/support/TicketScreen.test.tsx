import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const TICKETS_PATH = "/v1/support/tickets";

async function fillNewTicket() {
  const { customer, services } = await openWallet();
  await pressControl("Settings");
  await pressControl("Support");
  await pressControl("New request");
  await fillField("Subject", "Late payout");
  await fillField("Message", "Where is it?");
  return { customer, httpClient: services.httpClient };
}

/** Presses a control whose POST reaches the server, but whose reply is lost. */
async function pressWithLostReply(httpClient, controlName) {
  const { response: interceptors } = httpClient.interceptors;
  const interceptorId = interceptors.use((response) =>
    response.config.method === "post"
      ? Promise.reject(new Error("Connection lost"))
      : response,
  );
  await pressControl(controlName);
  await screen.findByText(/^We couldn’t reach Canji/);
  interceptors.eject(interceptorId);
}

async function sendReply() {
  await pressControl("Send reply");
  await screen.findByDisplayValue("");
}

/** Returns the message texts of each of the customer's tickets. */
async function listThreads(customer) {
  const fetchResource = (path) =>
    simulator.sendRequest("GET", path, undefined, customer);
  const { items } = await fetchResource(TICKETS_PATH);
  const tickets = await Promise.all(
    items.map(({ id }) => fetchResource(`${TICKETS_PATH}/${id}`)),
  );
  return tickets.map(({ messages }) => messages.map(({ body }) => body));
}

it("creates one ticket when a request is sent again after a lost reply", async () => {
  const { customer, httpClient } = await fillNewTicket();
  await pressWithLostReply(httpClient, "Send request");

  await pressControl("Send request");

  await screen.findByLabelText("Your reply");
  expect(await listThreads(customer)).toEqual([["Where is it?"]]);
});

it("adds one message when it is sent again after a lost reply", async () => {
  const { customer, httpClient } = await fillNewTicket();
  await pressControl("Send request");
  await fillField("Your reply", "Any news?");
  await pressWithLostReply(httpClient, "Send reply");

  await sendReply();

  expect(await listThreads(customer)).toEqual([["Where is it?", "Any news?"]]);
});

it("adds a message that is typed twice both times", async () => {
  const { customer } = await fillNewTicket();
  await pressControl("Send request");
  await fillField("Your reply", "Hello?");
  await sendReply();

  await fillField("Your reply", "Hello?");
  await sendReply();

  expect(await listThreads(customer)).toEqual([
    ["Where is it?", "Hello?", "Hello?"],
  ]);
});
