import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

function publishTerms(version) {
  return simulator.sendRequest("PUT", "/dev/terms-version", { version });
}

afterEach(() => publishTerms("sample-1"));

it("asks on Home for a changed version until it is accepted", async () => {
  const customer = await simulator.createCustomer();
  await publishTerms("sample-2");
  await renderApp(customer);

  await pressControl("Review terms");
  await pressControl("Accept both");

  await screen.findByText("Terms accepted");
  await screen.findByText("Total balance");
  expect(screen.queryByText("Review terms")).toBeNull();
  expect(
    await simulator.sendRequest("GET", "/v1/me", undefined, customer),
  ).toMatchObject({
    acceptedTermsVersion: "sample-2",
  });
});
