import { isReturnedByBank } from "./describeBankOutcome";
import { describeOutcome } from "./describeOutcome";
import { describeTransaction } from "./describeTransaction";
import { listReceiptFields } from "./listReceiptFields";

const WITHDRAWAL = {
  kind: "withdrawal",
  bankName: "GTBank",
  accountNumber: "0123456789",
  accountName: "Adaeze Okafor",
};
const CASH_OUT = {
  ...WITHDRAWAL,
  soldAssetCode: "BTC",
  soldAmount: "0.00030421",
  saleTerms: { rate: "149420000", feePct: "1", feeNgn: "454.55" },
};
const CHAIN = {
  kind: "chain",
  network: "bitcoin",
  address: "bc1qy4w83hayta0c",
};
const ELECTRICITY = {
  kind: "bill",
  category: "electricity",
  providerName: "Ikeja Electric",
  customerRef: "45028814471",
  tokens: [{ label: "Credit token", value: "48210937551622847703" }],
};
const INVESTMENT = { kind: "investment", planName: "Steady" };
const NOW = "2027-01-08T09:00:00Z";
const TOMORROW = "2027-01-09T09:00:00Z";

function createTransaction(details, status, overrides = {}) {
  return {
    details,
    status,
    latestStep: status === "pending" ? "submitted" : status,
    timeline: [{ step: "submitted" }],
    latePayment: null,
    isCredit: false,
    assetCode: details.kind === "chain" ? "BTC" : "NGN",
    amount: "45000",
    fee: "0",
    createdAt: NOW,
    ...overrides,
  };
}

function getOutcome(transaction) {
  return describeOutcome(transaction, { isFrozen: false });
}

it.each([
  ["Bitcoin didn’t arrive", CHAIN, "failed", true],
  ["Bitcoin not sent", CHAIN, "reversed", false],
  ["Steady payout", { ...INVESTMENT, maturesAt: NOW }, "completed", true],
  [
    "Left Steady early",
    { ...INVESTMENT, maturesAt: TOMORROW },
    "completed",
    true,
  ],
  ["Loan repayment", { kind: "loan", dueAt: TOMORROW }, "completed", false],
  ["Late loan repayment", { kind: "loan", dueAt: NOW }, "completed", false],
])("titles a transaction %s", (title, details, status, isCredit) => {
  const transaction = createTransaction(details, status, { isCredit });

  expect(describeTransaction(transaction).title).toBe(title);
});

it.each(["submitted", "rejected"])(
  "says that the coin of a %s and reversed cash-out stays sold",
  (step) => {
    const transaction = createTransaction(CASH_OUT, "reversed", {
      timeline: [{ step }],
    });

    expect(getOutcome(transaction).explanation).toContain(
      "The money is in your Naira balance. Your Bitcoin stays sold, and the fee isn’t returned.",
    );
  },
);

it("puts the rate and the fee on the receipt of a cash-out", () => {
  const fields = listReceiptFields(
    createTransaction(CASH_OUT, "reversed"),
    (fee) => fee.feeAmount,
  );

  expect(fields).toEqual(
    expect.arrayContaining([
      { label: "Rate", text: "1 BTC = ₦149,420,000.00" },
      { label: "Fee (1%)", text: "454.55", hasAmounts: true },
    ]),
  );
});

it.each([
  ["open", "We’ll need to take the returned money back."],
  ["recovered", "We’ve since taken the returned money back."],
  ["written_off", "You owe us nothing."],
])(
  "explains a late payment whose debt is %s, and offers no retry",
  (status, text) => {
    const transaction = createTransaction(WITHDRAWAL, "reversed", {
      latePayment: { status },
    });

    expect(getOutcome(transaction).explanation).toContain(
      `don’t send it again. ${text}`,
    );
    expect(isReturnedByBank(transaction)).toBe(false);
  },
);

it.each([
  ["GTBank", WITHDRAWAL],
  ["The Bitcoin network", CHAIN],
  ["Ikeja Electric", ELECTRICITY],
])("says that %s is taking longer than usual", (providerName, details) => {
  const outcome = getOutcome(
    createTransaction({ ...details, isDelayed: true }, "pending"),
  );

  expect(outcome.heading).toBe("Taking longer than usual");
  expect(outcome.explanation).toContain(
    `${providerName} hasn’t confirmed it yet.`,
  );
});

it("does not describe a frozen deposit as one that never arrived", () => {
  const deposit = createTransaction({ ...CHAIN, isFrozen: true }, "failed", {
    isCredit: true,
  });

  expect(getOutcome(deposit).heading).toBe("Deposit frozen");
});

it("labels the number of a bill category that only a newer server knows", () => {
  const bill = createTransaction(
    { ...ELECTRICITY, category: "water" },
    "completed",
  );

  expect(listReceiptFields(bill, jest.fn())).toContainEqual({
    label: "Number",
    text: "45028814471",
  });
});
