import { useState } from "react";

import { TextButton } from "@/components/TextButton";

import { SupportContactSheet } from "./SupportContactSheet";

export function SupportContactLink({ label }: { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={label} onPress={() => setIsOpen(true)} />
      <SupportContactSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
