import { listArrivals } from "./listArrivals";

const DEPOSIT = {
  id: "first",
  type: "fund",
  status: "completed",
  createdAt: "2027-02-01T09:00:00Z",
  details: { kind: "funding" },
};
const PENDING_DEPOSIT = { ...DEPOSIT, status: "pending" };

function createPayout(maturesAt) {
  return {
    ...DEPOSIT,
    type: "invest_payout",
    details: { kind: "investment", maturesAt },
  };
}

function listArrivalIds(previousTransactions, transactions) {
  return listArrivals(previousTransactions, transactions).map(({ id }) => id);
}

it.each([
  ["a new deposit", [], [DEPOSIT], ["first"]],
  ["a known deposit", [DEPOSIT], [{ ...DEPOSIT }], []],
  ["a pending deposit", [], [PENDING_DEPOSIT], []],
  ["a deposit that completes", [PENDING_DEPOSIT], [DEPOSIT], ["first"]],
  [
    "two deposits",
    [],
    [{ ...DEPOSIT, id: "second" }, DEPOSIT],
    ["first", "second"],
  ],
  ["a sale", [], [{ ...DEPOSIT, type: "sell" }], []],
  ["a matured payout", [], [createPayout("2027-02-01T09:00:00Z")], ["first"]],
  ["an early withdrawal", [], [createPayout("2027-03-01T09:00:00Z")], []],
])(
  "lists the arrivals for %s",
  (_name, previousTransactions, transactions, expectedIds) => {
    expect(listArrivalIds(previousTransactions, transactions)).toEqual(
      expectedIds,
    );
  },
);
