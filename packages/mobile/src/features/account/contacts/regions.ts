import countryNames from "countries-list/minimal/countries.en.min.json";
import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from "libphonenumber-js";

import { DEFAULT_REGION } from "@/utils/phone";

type Region = { code: CountryCode; name: string; callingCode: string };

export function getRegion(code: CountryCode): Region {
  return {
    code,
    name: countryNames[code],
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Matches a name, ISO code or calling code. The default region comes first, then by name. */
export function searchRegions(query: string): Region[] {
  const term = query.trim().toLowerCase();
  return getCountries()
    .map(getRegion)
    .filter(({ name, code, callingCode }) =>
      `${name} ${code} ${callingCode}`.toLowerCase().includes(term),
    )
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

function getSortKey({ code, name }: Region): string {
  return code === DEFAULT_REGION ? "" : name;
}
