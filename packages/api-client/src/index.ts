export {
  createHttpClient,
  type ApiThunkExtra,
  type HttpClient,
} from "./baseApi";
export * from "./documents";
export * from "./errors";
export * from "./generated";
export * from "./instructions";
export * from "./pagedLists";
export * from "./payments";
export * from "./uploads";
