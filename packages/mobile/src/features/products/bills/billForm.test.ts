import { findNetworkByPrefix, parseCustomerRef } from "./billForm";

const NETWORKS = [
  { code: "mtn", name: "MTN", phonePrefixes: ["07025", "0803"] },
  { code: "glo", name: "Glo", phonePrefixes: ["0805"] },
];

it.each([
  ["0803", "mtn"],
  ["803 123 4567", "mtn"],
  ["+234 (0) 805-123-4567", "glo"],
  ["0702 5", "mtn"],
  ["0702 7", undefined],
  ["", undefined],
])("findNetworkByPrefix maps %j to %s", (text, expectedCode) => {
  expect(findNetworkByPrefix(NETWORKS, text)?.code).toBe(expectedCode);
});

it.each([
  ["airtime", " +234 (0) 803-123-4567", "+2348031234567"],
  ["airtime", "+44 7911 123456", null],
  ["electricity", "4502 8814-471 ", "45028814471"],
  ["tv", "703164", null],
])("parseCustomerRef maps %s %j to %s", (category, text, expectedRef) => {
  expect(parseCustomerRef(category, text)).toBe(expectedRef);
});
