import { Monogram } from "@/components/Badge";

export function BankMonogram({
  bankName,
  size,
}: {
  bankName: string;
  size?: number;
}) {
  // A name such as "9PSB" would otherwise get the default avatar of a person.
  const name = bankName.replace(/^\d+/, "");
  return <Monogram name={name} tone="warning" size={size} />;
}
