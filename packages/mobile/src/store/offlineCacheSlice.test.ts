import { offlineCacheSlice } from "./offlineCacheSlice";

function createTransaction(day, fields = {}) {
  const time = new Date(Date.UTC(2027, 0, day)).toISOString();
  return {
    id: `day-${day}`,
    latestStep: "completed",
    details: { kind: "transfer" },
    createdAt: time,
    updatedAt: time,
    ...fields,
  };
}

function reduceReplies(...replies) {
  return replies.reduce(
    (state, [endpointName, payload]) =>
      offlineCacheSlice.reducer(state, {
        type: "api/executeQuery/fulfilled",
        payload,
        meta: {
          arg: { endpointName },
          requestId: "1",
          requestStatus: "fulfilled",
        },
      }),
    undefined,
  );
}

const REVERSAL = { latestStep: "reversed", updatedAt: "2027-02-01T00:00:00Z" };

it("keeps the latest 20 transactions and an older electricity token", () => {
  const tokenPurchase = createTransaction(1, {
    details: { kind: "bill", tokens: [{ value: "1234" }] },
  });
  const items = Array.from({ length: 25 }, (_, index) =>
    createTransaction(index + 2),
  );

  const { transactions } = reduceReplies(
    ["getTransaction", tokenPurchase],
    ["listTransactions", { items }],
  );

  expect(transactions).toHaveLength(21);
  expect(transactions.slice(-2).map(({ id }) => id)).toEqual([
    "day-7",
    "day-1",
  ]);
});

it("keeps a reversal when an older reply arrives late", () => {
  const { transactions } = reduceReplies(
    ["getTransaction", createTransaction(1, REVERSAL)],
    ["listTransactions", { items: [createTransaction(1)] }],
  );

  expect(transactions[0].latestStep).toBe("reversed");
});

it("discards a stored timeline when the status changes", () => {
  const { transactions } = reduceReplies(
    ["getTransaction", createTransaction(1, { timeline: [] })],
    ["listTransactions", { items: [createTransaction(1, REVERSAL)] }],
  );

  expect(transactions[0].timeline).toBeUndefined();
});
