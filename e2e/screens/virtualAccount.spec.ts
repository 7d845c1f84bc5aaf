import { test } from "../support/fixtures";

test("account number after verification", async ({ app, simulator }) => {
  const { userId, phone } = await app.openWallet();
  const policyPath = `/dev/virtual-accounts/${userId}`;
  await simulator.sendRequest("PUT", policyPath, {
    requiresIdentity: true,
    isPending: true,
  });
  await app.pressControl("Fund");
  await app.getText("Get your account number").waitFor();
  await app.captureScreen("fund/identity-required");
  await app.pressControl("Verify my identity");
  await app.fillField("Bank Verification Number", phone.slice(-11));
  await app.fillField("Full name", "Ada Obi");
  await app.fillField("Date of birth", "12/03/1994");
  await app.pressControl("Verify");
  await app.pressControl("Done");
  await app.getText("Opening your account number").waitFor();
  await app.captureScreen("fund/identity-pending");
  await simulator.sendRequest("PUT", policyPath, { requiresIdentity: true });
  await app.getText("Canji / Ada Obi").waitFor();
});

test("account number for a verified user", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  const { userId, phone } = customer;
  const claim = {
    legalName: "Ada Obi",
    dateOfBirth: "1994-03-12",
    idType: "nin",
    idNumber: phone.slice(-11),
  };
  await simulator.setRailMode("funding", "timeout");
  await simulator.sendRequest(
    "POST",
    "/v1/identity/verification",
    claim,
    customer,
  );
  await simulator.setRailMode("funding", "succeed");
  await simulator.sendRequest("PUT", `/dev/virtual-accounts/${userId}`, {
    requiresIdentity: true,
  });
  await app.pressControl("Fund");
  await app.getText("One more step").waitFor();
  await app.captureScreen("fund/identity-number");
});
