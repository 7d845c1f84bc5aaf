import type { SupportContactResponse } from "@canji/api-client";

import type { IconName } from "@/components/Icon";
import { formatPhone } from "@/utils/phone";

type ContactChannel = {
  icon: IconName;
  label: string;
  text: string;
  url: string;
};

/** Returns the ways to reach support that the operator has set. */
export function listContactChannels({
  email,
  phone,
  whatsapp,
}: SupportContactResponse): ContactChannel[] {
  const channels: ContactChannel[] = [];
  if (whatsapp) {
    channels.push({
      icon: "messageCircle",
      label: "WhatsApp",
      text: formatPhone(whatsapp),
      url: `https://wa.me/${whatsapp.replace("+", "")}`,
    });
  }
  if (phone) {
    channels.push({
      icon: "phoneCall",
      label: "Phone",
      text: formatPhone(phone),
      url: `tel:${phone}`,
    });
  }
  return [
    ...channels,
    { icon: "email", label: "E-mail", text: email, url: `mailto:${email}` },
  ];
}
