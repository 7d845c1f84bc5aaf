import { countries } from "countries-list";
import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from "libphonenumber-js/mobile";

import { DEFAULT_REGION } from "@/utils/phone";

type Region = { code: CountryCode; name: string; callingCode: string };

export function getRegion(code: CountryCode): Region {
  return {
    code,
    name: countries[code].name,
    callingCode: `+${getCountryCallingCode(code)}`,
  };
}

/** Matches a name, an alias such as "UK", an ISO code or a calling code. */
export function searchRegions(query: string): Region[] {
  const term = query.trim().toLowerCase().replaceAll(".", "");
  return getCountries()
    .map(getRegion)
    .filter((region) =>
      listKeywords(region).some((word) => word.includes(term)),
    )
    .sort(
      (left, right) =>
        getRank(left, term) - getRank(right, term) ||
        (left.name < right.name ? -1 : 1),
    );
}

function listKeywords({ code, name, callingCode }: Region): string[] {
  return [name, code, callingCode, ...(countries[code].alias ?? [])].map(
    (word) => word.toLowerCase().replaceAll(".", ""),
  );
}

/** An exact match comes first, and then the default region. */
function getRank(region: Region, term: string): number {
  if (listKeywords(region).includes(term)) {
    return 0;
  }
  return region.code === DEFAULT_REGION ? 1 : 2;
}
