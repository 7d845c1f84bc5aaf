import type { NotificationCategory } from "@canji/api-client";

import type { IconName } from "@/components/Icon";
import { formatUnknownValue } from "@/utils/formatText";

type CategoryLabels = { icon: IconName; label: string; description?: string };

const CATEGORY_LABELS: Record<NotificationCategory, CategoryLabels> = {
  transaction: {
    icon: "swap",
    label: "Payments",
    description: "Money in, out or returned",
  },
  payment_request: {
    icon: "people",
    label: "Requests",
    description: "People asking you to pay",
  },
  instruction: {
    icon: "calendar",
    label: "Orders and repeats",
    description: "When one can’t go through",
  },
  price_alert: {
    icon: "bell",
    label: "Price alerts",
    description: "Prices you’re waiting for",
  },
  remittance: {
    icon: "globe",
    label: "Money from abroad",
    description: "PayPal payments sent to you",
  },
  loan: {
    icon: "creditCard",
    label: "Loans",
    description: "Decisions and reminders",
  },
  support: {
    icon: "messageCircle",
    label: "Support",
    description: "Replies from our team",
  },
  identity: {
    icon: "person",
    label: "Identity",
    description: "Results of your ID checks",
  },
  security: {
    icon: "shield",
    label: "Security",
    description: "Always on, for your safety",
  },
};

export function describeCategory(
  category: NotificationCategory,
): CategoryLabels {
  return (
    CATEGORY_LABELS[category] ?? {
      icon: "bell",
      label: formatUnknownValue(category),
    }
  );
}
