import { brandColors } from "./colors";
import {
  BANK_MONOGRAMS,
  BILLER_MONOGRAMS,
  BRAND_BACKGROUNDS,
  PERSON_BACKGROUNDS,
} from "./monograms";

const MONOGRAMS = Object.values({ ...BANK_MONOGRAMS, ...BILLER_MONOGRAMS });

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it("gives each bank and biller its own letters", () => {
  const letters = MONOGRAMS.map((monogram) => monogram.letters);

  expect([...new Set(letters)]).toEqual(letters);
});

it("keeps a contrast of 4.5 on every background", () => {
  const colorPairs = [
    ...MONOGRAMS.map(({ background, color }) => [
      background,
      brandColors[color ?? "white"],
    ]),
    ...BRAND_BACKGROUNDS.map((background) => [background, brandColors.white]),
    ...PERSON_BACKGROUNDS.map((background) => [background, brandColors.ink]),
  ];

  expect(colorPairs.filter((pair) => getContrast(...pair) < 4.5)).toEqual([]);
});
