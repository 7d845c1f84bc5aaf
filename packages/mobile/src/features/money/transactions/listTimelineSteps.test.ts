import { listTimelineSteps } from "./listTimelineSteps";

it("shows the date on the first step of each day", () => {
  const steps = listTimelineSteps({
    status: "reversed",
    details: { kind: "withdrawal", bankName: "GTBank" },
    timeline: [
      { step: "created", createdAt: "2020-01-04T09:41:00" },
      { step: "submitted", createdAt: "2020-01-04T09:42:00" },
      { step: "reversed", createdAt: "2020-01-05T08:00:00" },
    ],
  });

  expect(steps.map(({ time }) => time.replaceAll("\u00A0", " "))).toEqual([
    "4 Jan 2020, 9:41 am",
    "9:42 am",
    "5 Jan 2020, 8:00 am",
  ]);
});

it.each([
  ["held", "Being reviewed"],
  ["released", "Held for review"],
])("labels a review whose latest step is %s as %p", (latestStep, expected) => {
  const [step] = listTimelineSteps({
    status: "pending",
    latestStep,
    details: { kind: "transfer" },
    timeline: [{ step: "held", createdAt: "2020-01-04T09:41:00" }],
  });

  expect(step.label).toBe(expected);
});
