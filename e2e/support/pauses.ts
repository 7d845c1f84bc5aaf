import type { Simulator } from "@canji/test-server";

/** `target` is a rail, or the code of an asset with a shortfall. It applies to every customer. */
export function setPause(simulator: Simulator, target: string, paused = true) {
  return simulator.sendRequest("PUT", `/dev/pauses/${target}`, { paused });
}
