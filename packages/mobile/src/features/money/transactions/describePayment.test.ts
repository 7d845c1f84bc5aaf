import { describeTransaction } from "./describeTransaction";

const WITHDRAWAL = {
  kind: "withdrawal",
  bankName: "GTBank",
  accountNumber: "0198764321",
  accountName: "Ngozi Okafor",
};
const DEPOSIT = { kind: "funding", method: "bank_transfer", bankName: "OPay" };
const AIRTIME = {
  kind: "bill",
  category: "airtime",
  providerName: "Glo",
  customerRef: "+2348052345678",
};
const SEND = { kind: "chain", address: "bc1qy4w83hayta0c" };

function getLabels(details, nickname) {
  return describeTransaction({
    details,
    nickname,
    counterparty: "Ngozi Okafor",
    assetCode: "BTC",
    status: "completed",
  });
}

// A row cached by release 1.1.0 has no nickname field.
it.each([
  ["To Ngozi Okafor", "GTBank ··4321", WITHDRAWAL, undefined],
  ["To Mum", "GTBank · Fees", { ...WITHDRAWAL, narration: "Fees" }, "Mum"],
  ["From Ngozi Okafor", "OPay · Rice", { ...DEPOSIT, narration: "Rice" }, null],
  ["Glo airtime", "0805 234 5678", AIRTIME, null],
  ["Mum’s line", "Glo airtime", AIRTIME, "Mum’s line"],
  ["Sent Bitcoin", "bc1qy4…ta0c", SEND, null],
  ["To Ledger", "bc1qy4…ta0c", SEND, "Ledger"],
  [
    "To \u2068عمر\u2069",
    "Canji · Suya",
    { kind: "transfer", note: "\u202eSuya" },
    "عمر",
  ],
])("labels a row %j over %j", (title, subtitle, details, nickname) => {
  expect(getLabels(details, nickname)).toMatchObject({ title, subtitle });
});

it("names the holder in a caption, because receipts are shared", () => {
  expect(getLabels(WITHDRAWAL, "Mum").caption).toBe(
    "to Ngozi Okafor · GTBank ··4321",
  );
});
