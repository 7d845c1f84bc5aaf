import { Simulator } from "@canji/test-server";

const serverUrls = process.env.TEST_SERVER_URLS.split(" ");

export const simulator = new Simulator(
  serverUrls[Number(process.env.JEST_WORKER_ID) - 1],
);
