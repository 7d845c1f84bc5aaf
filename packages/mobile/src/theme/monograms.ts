export type MonogramStyle = {
  letters: string;
  background: string;
  /** The letters are white unless the background is too light for a contrast of 4.5. */
  color?: "ink";
};

/** The key is the first word or two of the lower-case name. The colour is near the brand's. */
export const BANK_MONOGRAMS: Record<string, MonogramStyle> = {
  "9psb": { letters: "9P", background: "#00694B" },
  access: { letters: "AC", background: "#F58220", color: "ink" },
  "access diamond": { letters: "AD", background: "#8DC63F", color: "ink" },
  carbon: { letters: "CA", background: "#4300C2" },
  ecobank: { letters: "EC", background: "#005B82" },
  fairmoney: { letters: "FM", background: "#37A477", color: "ink" },
  fcmb: { letters: "FC", background: "#5C2684" },
  fidelity: { letters: "FI", background: "#1F2A7A" },
  first: { letters: "FB", background: "#003B65" },
  globus: { letters: "GB", background: "#C8102E" },
  gtbank: { letters: "GT", background: "#C2410C" },
  jaiz: { letters: "JZ", background: "#14602F" },
  keystone: { letters: "KS", background: "#0A4A9E" },
  kuda: { letters: "KU", background: "#40196D" },
  lotus: { letters: "LO", background: "#0F4D3A" },
  momo: { letters: "MM", background: "#FFCB05", color: "ink" },
  moniepoint: { letters: "MP", background: "#0357EE" },
  opay: { letters: "OP", background: "#0B7A4B" },
  optimus: { letters: "OB", background: "#16399B" },
  paga: { letters: "PG", background: "#F68B4B", color: "ink" },
  palmpay: { letters: "PP", background: "#6A11CB" },
  parallex: { letters: "PX", background: "#22246B" },
  polaris: { letters: "PO", background: "#7A2A90" },
  premiumtrust: { letters: "PT", background: "#B3161C" },
  providus: { letters: "PV", background: "#FDB813", color: "ink" },
  smartcash: { letters: "SM", background: "#D10A11" },
  sparkle: { letters: "SP", background: "#A4D233", color: "ink" },
  stanbic: { letters: "SI", background: "#0033A1" },
  standard: { letters: "SC", background: "#0066CC" },
  sterling: { letters: "ST", background: "#C9252C" },
  suntrust: { letters: "SU", background: "#17468F" },
  taj: { letters: "TJ", background: "#A6192E" },
  uba: { letters: "UB", background: "#D01E0B" },
  union: { letters: "UN", background: "#3DBDF2", color: "ink" },
  unity: { letters: "UT", background: "#9BCB3C", color: "ink" },
  vfd: { letters: "VF", background: "#3B2A8C" },
  wema: { letters: "WE", background: "#8E1B7E" },
  zenith: { letters: "ZE", background: "#BE1622" },
};

export const BILLER_MONOGRAMS: Record<string, MonogramStyle> = {
  "9mobile": { letters: "9M", background: "#006848" },
  aba: { letters: "AP", background: "#1E6B3A" },
  abuja: { letters: "AE", background: "#1B3F94" },
  airtel: { letters: "AI", background: "#D9040E" },
  benin: { letters: "BE", background: "#5B2C83" },
  dstv: { letters: "DS", background: "#1A5FC0" },
  eko: { letters: "EK", background: "#24227A" },
  enugu: { letters: "EE", background: "#C2410C" },
  glo: { letters: "GL", background: "#237A1F" },
  gotv: { letters: "GO", background: "#0B7A4B" },
  ibadan: { letters: "IB", background: "#F5A623", color: "ink" },
  ikeja: { letters: "IK", background: "#B3202C" },
  jos: { letters: "JO", background: "#0F6E84" },
  kaduna: { letters: "KD", background: "#7AC143", color: "ink" },
  kano: { letters: "KN", background: "#2F4B9A" },
  mtn: { letters: "MT", background: "#FFCB05", color: "ink" },
  port: { letters: "PH", background: "#0A6BB5" },
  startimes: { letters: "SR", background: "#F7931E", color: "ink" },
  yola: { letters: "YO", background: "#8A5300" },
};

export type Palette = [string, ...string[]];

export const PERSON_BACKGROUNDS: Palette = [
  "#FFD47E",
  "#B0A9FF",
  "#8EE3B6",
  "#8FD3FF",
  "#FFB4BC",
  "#E3B5F5",
];

/** A bank or biller that has no monogram above gets one of these colours. */
export const BRAND_BACKGROUNDS: Palette = [
  "#4338CA",
  "#0F6E84",
  "#7B2D8E",
  "#B4451F",
  "#345D9D",
];
