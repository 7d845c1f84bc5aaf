import { simulator } from "@testing/simulator";

import { searchAnswers } from "./searchAnswers";

let answers;

beforeAll(async () => {
  const customer = await simulator.createCustomer();
  const page = await simulator.sendRequest(
    "GET",
    "/v1/support/answers",
    undefined,
    customer,
  );
  answers = page.items;
});

it.each([
  ["  FEES ", "fees"],
  ["what are your charges?", "fees"],
  ["my withdrawl hasn’t arrived", "pending_payment"],
  ["I was debited but not credited", "funding"],
  ["lim", "limits"],
  ["nepa token", "bills"],
  ["TRC-20", "coin_deposits"],
  ["forgot password", "forgotten_pin"],
  ["stolen phone", "lost_phone"],
  ["loans", "loans"],
])("ranks the answer to %j first", (searchText, expectedTopic) => {
  expect(searchAnswers(answers, searchText)[0].topic).toBe(expectedTopic);
});

it.each([
  ["", 12],
  ["how do I", 12],
  ["(.*", 12],
  ["gift cards", 0],
])("finds for %j a count of %i", (searchText, expectedCount) => {
  expect(searchAnswers(answers, searchText)).toHaveLength(expectedCount);
});
