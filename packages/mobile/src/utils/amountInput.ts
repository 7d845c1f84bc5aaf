import {
  ASSET_NAMES,
  FIAT_CURRENCIES,
  isFiat,
  type CurrencyCode,
} from "./currencies";
import { Decimal } from "./decimal";
import { removeInvisibleMarks } from "./formatText";

const MAX_INTEGER_DIGITS = 12;

/** Returns the amount text after one key: a digit, ".", "backspace" or "clear". */
export function applyAmountKey(
  text: string,
  key: string,
  decimals: number,
): string {
  if (key === "clear") {
    return "";
  }
  if (key === "backspace") {
    return text.slice(0, -1);
  }
  const [integer = "", fraction] = text.split(".");
  if (key === ".") {
    return fraction === undefined && decimals > 0 ? `${integer || "0"}.` : text;
  }
  if (fraction !== undefined) {
    return fraction.length < decimals ? text + key : text;
  }
  if (integer === "0") {
    return key;
  }
  return integer.length < MAX_INTEGER_DIGITS ? text + key : text;
}

export type ParsedAmount = { amount: string } | { error: string };

/** Reads an amount as people write it. The error is text for the user. */
export function parseAmountText(
  text: string,
  code: CurrencyCode,
  decimals: number,
): ParsedAmount {
  const [prefix = "", spelling = "", suffix = ""] = splitLabels(text);
  const foreignLabel = [prefix, suffix].find(
    (label) => !listLabels(code).includes(label),
  );
  if (foreignLabel !== undefined && isCurrencyLabel(foreignLabel)) {
    return { error: `That amount isn’t in ${code}.` };
  }

  const digits = normalizeSeparators(spelling, code);
  if (digits === null) {
    return {
      error: `“${spelling}” could mean two amounts. Type only digits, with a point for decimals.`,
    };
  }
  if (foreignLabel !== undefined || !/^(\d+\.?\d*|\.\d+)$/.test(digits)) {
    return { error: "That isn’t an amount." };
  }

  const amount = Decimal(digits).toFixed();
  const [integer = "", fraction = ""] = amount.split(".");
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { error: "That amount is too large." };
  }
  return fraction.length > decimals
    ? { error: `${code} amounts have at most ${decimals} decimal places.` }
    : { amount };
}

/** Returns the text before the number, the number, and the text after it. */
function splitLabels(text: string): string[] {
  const visibleText = removeInvisibleMarks(text).toUpperCase();
  const [, ...parts] =
    /^([^\d.,]*)([\d.,][\d.,\s]*)(\D*)$/.exec(visibleText) ?? [];
  return parts.map((part) => part.trim());
}

function listLabels(code: CurrencyCode): string[] {
  const symbol = isFiat(code)
    ? FIAT_CURRENCIES[code].symbol.trim().toUpperCase()
    : code;
  return ["", code, symbol, ...(code === "NGN" ? ["N", "#", "NAIRA"] : [])];
}

function isCurrencyLabel(label: string): boolean {
  return (
    label in ASSET_NAMES ||
    label in FIAT_CURRENCIES ||
    /^(GH|US)?[₦$£€₵]$/.test(label)
  );
}

/** Returns null if a separator could mark either thousands or decimals. */
function normalizeSeparators(
  spelling: string,
  code: CurrencyCode,
): string | null {
  const ambiguousPattern = isFiat(code)
    ? /^([1-9]\d{0,2}\.\d{3}|\d+,\d{4,}|\d{4,},\d{3})$/
    : /^([1-9]\d{0,2},\d{3}|[1-9]\d*,0{3,})$/;
  if (ambiguousPattern.test(spelling)) {
    return null;
  }
  if (/^[1-9]\d{0,2}([ \u00a0\u202f]\d{3})+([.,]\d*)?$/.test(spelling)) {
    return spelling.replace(/\s/g, "").replace(",", ".");
  }
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(spelling)) {
    return spelling.replace(/,/g, "");
  }
  if (/^(\d+|[1-9]\d{0,2}(\.\d{3})+),\d+$/.test(spelling)) {
    return spelling.replace(/\./g, "").replace(",", ".");
  }
  return spelling;
}
