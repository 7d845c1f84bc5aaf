import { findLinkRoute, getNotificationRoute } from "./links";

const ID = "3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d";

it.each([
  `https://api.canji.example/request/${ID}`,
  `https://api.canji.example/request/${ID}/?utm_source=chat#top`,
  `http://localhost:8000/request/${ID}`,
  `api.canji.example/request/${ID}`,
  `canji://request/${ID}`,
  `Please pay me ₦12,000 with Canji:\nhttps://api.canji.example/request/${ID}. Thanks!`,
  `\u202Ahttps://api.canji.example/request/${ID}\u202C`,
])("finds the request in %j", (text) => {
  expect(findLinkRoute(text)).toEqual({
    name: "PaymentRequest",
    params: { requestId: ID },
  });
});

it("finds a shared receipt", () => {
  expect(
    findLinkRoute("https://canji.example/r/Ab-3_9xQ7LmZ0pR2sT4uVw"),
  ).toEqual({
    name: "SharedReceipt",
    params: { token: "Ab-3_9xQ7LmZ0pR2sT4uVw" },
  });
});

it.each([
  "",
  "0803 123 4567",
  "bitcoin:bc1qy4w83hayta0chpt9q2tyqx7ccajpncm6avjdyz?amount=1",
  "https://api.canji.example/request/",
  "https://api.canji.example/request/../v1/transfers",
  "https://forum.example/r/nigeria",
  `https://api.canji.example/transaction/${ID}`,
])("finds no link in %j", (text) => {
  expect(findLinkRoute(text)).toBeUndefined();
});

it.each([
  ["payment_request", ID, "PaymentRequest"],
  ["transaction", ID, "Transaction"],
  ["instruction", null, "ComingUp"],
  ["security", ID, "Settings"],
  ["transaction", null, "Fund"],
  ["loan", null, "Notifications"],
  ["unknown_category", ID, "Notifications"],
])(
  "opens category=%s resourceId=%s as %s",
  (category, resourceId, expectedName) => {
    expect(getNotificationRoute(category, resourceId).name).toBe(expectedName);
  },
);
