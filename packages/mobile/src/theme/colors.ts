/** Colours that are the same in both schemes. */
export const brandColors = {
  ink: "#14123A",
  white: "#FFFFFF",
  cream: "#FFF8EA",
  marigold: "#FFD47E",
  accent: "#FFC247",
  header: "#1D1A5C",
  headerRaised: "#3A3678",
  headerDisabled: "#292567",
  onHeaderDisabled: "#9692C8",
  onHeaderMuted: "#CFCBFA",
  onHeaderSuccess: "#7DE8B4",
  onHeaderDanger: "#FFA8B0",
  scrim: "#07061A",
  transparent: "transparent",
};

export const lightColors = {
  ...brandColors,
  background: "#FFFFFF",
  surface: "#F5F4F9",
  surfaceRaised: "#FFFFFF",
  border: "#E6E4EF",
  text: "#14123A",
  textMuted: "#63617E",
  primary: "#1D1A5C",
  onPrimary: "#FFFFFF",
  link: "#4338CA",
  linkBackground: "#ECEAFD",
  accentBackground: "#FFF5E0",
  infoBackground: "#E2F1FD",
  success: "#0B7A4B",
  successBackground: "#E2F6EB",
  warning: "#8A5300",
  warningBackground: "#FFF1D1",
  danger: "#C22A38",
  dangerBackground: "#FDE9EB",
  illustrationBackground: "#FFF5E0",
  illustrationEdge: "#14123A",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: "#0D0C1D",
  surface: "#19182F",
  surfaceRaised: "#25233F",
  border: "#2B2947",
  text: "#F4F3FB",
  textMuted: "#A3A1BE",
  primary: "#FFC247",
  onPrimary: "#14123A",
  link: "#B0A9FF",
  linkBackground: "#26234F",
  accentBackground: "#2E2616",
  infoBackground: "#14283D",
  success: "#55D69A",
  successBackground: "#12301F",
  warning: "#FFC96B",
  warningBackground: "#33270E",
  danger: "#FF8A94",
  dangerBackground: "#3A171C",
  illustrationBackground: "#19182F",
  illustrationEdge: "#5B55A8",
};

export type ColorPair = { foreground: ColorName; background: ColorName };

export const tones = {
  neutral: { foreground: "textMuted", background: "surface" },
  info: { foreground: "link", background: "linkBackground" },
  success: { foreground: "success", background: "successBackground" },
  warning: { foreground: "warning", background: "warningBackground" },
  danger: { foreground: "danger", background: "dangerBackground" },
  accent: { foreground: "ink", background: "accent" },
  plain: { foreground: "text", background: "background" },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

/** The pastels of drawn coins and scenes, which are the same in both schemes. */
export const illustrationColors = {
  blue: "#8FD3FF",
  lilac: "#B0A9FF",
  mint: "#8CE3B4",
  orange: "#FF9F43",
  pink: "#FFA8B0",
  silver: "#D5DCEE",
  teal: "#6FD8C6",
};

export const currencyColors = {
  NGN: "#0B7A4B",
  USD: "#2563C9",
  GBP: "#7B2D8E",
  EUR: "#4338CA",
  GHS: "#B4451F",
  KES: "#3A3678",
  BTC: "#F7931A",
  ETH: "#627EEA",
  USDT: "#26A17B",
  DASH: "#008CE7",
  LTC: "#345D9D",
};
