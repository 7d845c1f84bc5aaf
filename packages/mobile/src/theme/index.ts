export * from "./colors";
export * from "./layout";
export * from "./mapping";
export * from "./typography";
export * from "./useColors";
