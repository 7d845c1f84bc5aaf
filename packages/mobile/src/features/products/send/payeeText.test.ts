import { searchPayees } from "./describePayee";
import { parsePayeeText } from "./payeeText";

const PHONE = "+2348031234567";
const PAYEES = [
  {
    nickname: "Ìyá",
    destination: {
      kind: "bank_account",
      bankName: "GTBank",
      accountNumber: "0198764321",
      accountName: "Ngozi Okafor",
    },
  },
  {
    nickname: null,
    destination: { kind: "person", phone: PHONE, displayName: "Sa'adu A." },
  },
];

it.each([
  ["012 345 6789", [], ["0123456789"]],
  ["8031234567", [PHONE], ["8031234567"]],
  ["\u202a+234 (0) 803-123-4567\u202c", [PHONE], ["8031234567"]],
  ["+44 7400 123456", ["+447400123456"], []],
  ["Send ₦5,000 to GTBank 0123456789.", [], ["0123456789"]],
  ["0123456789 5000", [], ["0123456789"]],
  [
    "Acct: 0123456789\nTel: 0803 123 4567",
    [PHONE],
    ["0123456789", "8031234567"],
  ],
  ["012345678", [], []],
  ["012345678901", [], []],
])(
  "finds the phone and account numbers in %j",
  (text, phones, accountNumbers) => {
    expect(parsePayeeText(text)).toEqual({
      hasAddress: false,
      phones,
      accountNumbers,
    });
  },
);

it("takes no account number from the digits of an address", () => {
  expect(parsePayeeText("0xab0123456789cdefabcdefabcdefabcdefabcdef")).toEqual({
    hasAddress: true,
    phones: [],
    accountNumbers: [],
  });
});

it.each([
  ["iya", ["bank_account"]],
  ["okafor ngo", ["bank_account"]],
  ["gtbank 4321", ["bank_account"]],
  ["Sa’adu", ["person"]],
  ["0803 123", ["person"]],
  ["+234 (0) 803-123-4567", ["person"]],
  ["Okafor Musa", []],
])("finds the payees for %j", (text, expectedKinds) => {
  expect(
    searchPayees(PAYEES, text).map(({ destination }) => destination.kind),
  ).toEqual(expectedKinds);
});
