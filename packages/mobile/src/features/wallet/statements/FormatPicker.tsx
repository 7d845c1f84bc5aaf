import { OptionGrid } from "@/components/OptionGrid";
import { Text } from "@/components/Text";
import { maxFontScales } from "@/theme";

export type FileFormat = "pdf" | "csv";

const FORMATS: { code: FileFormat; title: string; caption: string }[] = [
  { code: "pdf", title: "PDF", caption: "Others can verify it" },
  { code: "csv", title: "Spreadsheet", caption: "CSV, for Excel" },
];

type FormatPickerProps = {
  value: FileFormat;
  onChange: (format: FileFormat) => void;
};

export function FormatPicker({ value, onChange }: FormatPickerProps) {
  return (
    <OptionGrid
      label="Format"
      columnCount={2}
      options={FORMATS}
      selectedCode={value}
      onSelect={onChange}
      renderOption={({ title, caption }) => (
        <>
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={maxFontScales.inline}
          >
            {title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {caption}
          </Text>
        </>
      )}
    />
  );
}
