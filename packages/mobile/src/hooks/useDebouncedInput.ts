import { useDebounce } from "use-debounce";

export const INPUT_DEBOUNCE_MS = 300;

/** Returns `value` once typing has paused, so that a request is not sent for each key. */
export function useDebouncedInput<Value>(value: Value): Value {
  const [debouncedValue] = useDebounce(value, INPUT_DEBOUNCE_MS);
  return debouncedValue;
}
