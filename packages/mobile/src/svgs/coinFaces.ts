import type { AssetCode } from "@canji/api-client";

import { brandColors, illustrationColors } from "@/theme";

/** The path's coordinates assume a coin of radius 50, centred on the origin. */
export type CoinFace = { fill: string; glyphPath: string };

const { accent, white } = brandColors;
const { blue, lilac, mint, orange, pink, silver, teal } = illustrationColors;

const ASSET_FACES = {
  NGN: {
    fill: white,
    glyphPath: "M-14 20V-20L14 20V-20M-23-5H23M-23 6H23",
  },
  USD: {
    fill: blue,
    glyphPath:
      "M11-17H-4a8.5 8.5 0 0 0 0 17H4a8.5 8.5 0 0 1 0 17H-12M0-25v8M0 17v8",
  },
  BTC: {
    fill: orange,
    glyphPath:
      "M-12-18H4a8.5 8.5 0 0 1 0 17H-12H6a9.5 9.5 0 0 1 0 19H-12ZM-5-25v7M4-25v7M-5 18v7M4 18v7",
  },
  ETH: { fill: lilac, glyphPath: "M0-25L15 0 0 9-15 0ZM-14 10L0 26 14 10" },
  DASH: {
    fill: blue,
    glyphPath: "M-9-15H14q8 0 6 8L16 8q-2 7-9 7H-17M-20 0H0",
  },
  LTC: { fill: silver, glyphPath: "M-1-21L-11 19H16M-18 4L7-6" },
  USDT: {
    fill: teal,
    glyphPath: "M-16-18H16M0-18V23M-11-6C-32-2-20 4 0 4S32-2 11-6",
  },
} satisfies Record<AssetCode, CoinFace>;

export const COIN_SYMBOLS = {
  ...ASSET_FACES,
  success: { fill: mint, glyphPath: "M-18 1L-6 14 19-14" },
  pending: { fill: accent, glyphPath: "M0-21V0L14 10" },
  failure: { fill: pink, glyphPath: "M-14-14L14 14M14-14L-14 14" },
  returned: {
    fill: lilac,
    glyphPath: "M-8-19L-19-8-8 3M-19-8H6a13 13 0 0 1 0 26H-4",
  },
  retry: { fill: lilac, glyphPath: "M18 5A18 18 0 1 1 12-13M15-23V-11H3" },
  update: { fill: accent, glyphPath: "M0 9V-20M-13-7L0-20 13-7M-15 20H15" },
  search: {
    fill: blue,
    glyphPath: "M10-4A14 14 0 1 1-18-4 14 14 0 1 1 10-4M7 7L19 19",
  },
  bank: {
    fill: accent,
    glyphPath: "M-20-7L0-20 20-7ZM-13 1V11M0 1V11M13 1V11M-19 19H19",
  },
  bell: {
    fill: accent,
    glyphPath: "M-18 11H18L13 3V-7A13 13 0 0 0-13-7V3ZM-4 20H4",
  },
  bolt: { fill: mint, glyphPath: "M4-22L-14 4H-1L-4 22 14-4H1Z" },
  growth: { fill: mint, glyphPath: "M-21 12L-7-3 3 6 20-12M8-13H21V0" },
  message: {
    fill: blue,
    glyphPath: "M-19-15H19V10H-2L-12 19V10H-19ZM-8-3H8",
  },
  lock: {
    fill: lilac,
    glyphPath: "M-15-3H15V19H-15ZM-9-3V-11A9 9 0 0 1 9-11V-3M0 6V10",
  },
  person: {
    fill: blue,
    glyphPath: "M9-10A9 9 0 1 1-9-10 9 9 0 1 1 9-10M-16 19A16 12 0 0 1 16 19",
  },
  document: {
    fill: lilac,
    glyphPath: "M-15-20H5L15-10V20H-15ZM-6-1H6M-6 9H6",
  },
  phone: {
    fill: accent,
    glyphPath: "M-9-22H9q4 0 4 4V18q0 4-4 4H-9q-4 0-4-4V-18q0-4 4-4M-2 13H2",
  },
  wifi: {
    fill: lilac,
    glyphPath: "M-23-7A33 33 0 0 1 23-7M-13 4A19 19 0 0 1 13 4M0 16V17",
  },
  tv: { fill: blue, glyphPath: "M-20-9H20V18H-20ZM-10-21L0-9 10-21" },
  globe: {
    fill: blue,
    glyphPath:
      "M21 0A21 21 0 1 1-21 0 21 21 0 1 1 21 0H-21M0-21Q-16 0 0 21 16 0 0-21",
  },
};
