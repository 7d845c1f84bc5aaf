import { pressControl } from "./actions";

export async function chooseNetwork(name: string) {
  await pressControl(/^Network: /);
  await pressControl(new RegExp(`^${name}`), "radio");
  await pressControl("Use this network");
}
