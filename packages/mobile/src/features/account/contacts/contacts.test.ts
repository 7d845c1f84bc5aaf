import { emailSchema } from "./contactSchemas";
import { searchRegions } from "./regions";
import { suggestEmail } from "./suggestEmail";

it("reads a curly apostrophe as a straight one", () => {
  expect(emailSchema.parse({ email: " O’Neil@example.com" })).toEqual({
    email: "o'neil@example.com",
  });
});

it.each([
  ["ada@gmail.con", "ada@gmail.com"],
  [" Ada@Gmial.com ", "ada@gmail.com"],
  ["ada+bank@yaho.com", "ada+bank@yahoo.com"],
  ["ada@gmail.com", undefined],
  ["ada@ymail.com", undefined],
  ["ada@yahoo.co.uk", undefined],
  ["ada@mtn.com", undefined],
  ["ada@unilag.edu.ng", undefined],
  ["ada@firm.ng", undefined],
  ["ada@gmai", undefined],
])("suggests for %j the address %j", (text, expected) => {
  expect(suggestEmail(text)).toBe(expected);
});

it.each([
  ["uk", "GB"],
  ["U.K.", "GB"],
  ["usa", "US"],
  ["us", "US"],
  ["uae", "AE"],
  ["", "NG"],
])("lists first for %j the region %s", (query, expected) => {
  expect(searchRegions(query)[0].code).toBe(expected);
});
