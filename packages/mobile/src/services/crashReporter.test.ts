import Bugsnag from "@bugsnag/expo";

import { startBugsnag } from "./crashReporter";

const mockSendEvent = jest.fn();

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@bugsnag/delivery-expo", () => () => ({
  sendEvent: mockSendEvent,
  sendSession: () => {},
}));

const crashReporter = startBugsnag("0".repeat(32));

function captureReport(sendReport) {
  return new Promise((resolve) => {
    mockSendEvent.mockImplementation((payload) =>
      resolve(JSON.parse(JSON.stringify(payload.events[0]))),
    );
    sendReport();
  });
}

it("identifies the user by id alone", async () => {
  crashReporter.setUserId("user-1");

  const report = await captureReport(() =>
    crashReporter.reportError(new Error("failure")),
  );

  expect(report.user).toEqual({ id: "user-1" });
});

it.each([
  "₦45,000.00",
  "pin=2580",
  "481923",
  "eyJhbGciOiJIUzI1NiJ9.e30.c2ln",
  "ada@example.com",
])("redacts %s from the error message", async (secret) => {
  const report = await captureReport(() =>
    crashReporter.reportError(new Error(`rejected ${secret} today`)),
  );

  expect(report.exceptions[0].errorMessage).toBe("rejected [redacted] today");
  expect(JSON.stringify(report)).not.toContain(secret);
});

it("omits the contents of a thrown value that is not an Error", async () => {
  const report = await captureReport(() =>
    Bugsnag.notify({ details: { limit: "45000.00" } }),
  );

  expect(JSON.stringify(report)).not.toContain("45000.00");
});

it("keeps no breadcrumb of an earlier error", async () => {
  await captureReport(() =>
    crashReporter.reportError(new Error("amount=45000.00")),
  );

  const report = await captureReport(() =>
    crashReporter.reportError(new Error("failure")),
  );

  expect(JSON.stringify(report.breadcrumbs)).not.toContain("45000.00");
});
