import { insertDateSeparator, parseDateText } from "./dateInput";

it.each([
  "05/01/2027",
  "5/1/2027",
  " 5-1-27 ",
  "05.01.2027",
  "05012027",
  "05/012027",
  "0501/2027",
  "5 Jan 2027",
  "5 january, 2027",
  "2027-01-05",
])("parses %j as 5 January 2027", (text) => {
  expect(parseDateText(text)).toBe("2027-01-05");
});

it.each(["", "30/02/2027", "01/13/2027", "05/01/202", "05/01", "today"])(
  "rejects %j",
  (text) => {
    expect(parseDateText(text)).toBeNull();
  },
);

it.each(["12031994", "12/03/1994"])(
  "formats the keystrokes %s as a date",
  (keys) => {
    const text = [...keys].reduce(
      (typedText, key) => insertDateSeparator(typedText + key),
      "",
    );

    expect(text).toBe("12/03/1994");
  },
);
