import { splitAddress } from "./splitAddress";

it.each([
  ["0x6e34C4cc", undefined, "0x6e 34C4 cc"],
  ["0x6e43c4Cc", "0x6E34C4cc", "0x6e [43]c4 Cc"],
  ["0x6effffcc", "0x6e34C4cc", "0x6e [ffff] cc"],
  ["0x6ff4C4cc", "0x6e34C4cc", "0x6[f f]4C4 cc"],
  ["TXVxkR2S", "TXVXkR2S", "TXV[x] kR2S"],
  ["1HJSzw2rP", "1HJSw2rP", "1HJS [z]w2r P"],
])("splits %s against %s as %s", (address, other, expected) => {
  const texts = splitAddress(address, other).map(({ text, isDifferent }) =>
    isDifferent ? `[${text}]` : text,
  );

  expect(texts.join("")).toBe(expected);
});
