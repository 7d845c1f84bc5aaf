export * from "./Simulator";
