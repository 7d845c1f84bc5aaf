export default function stopServers() {
  globalThis.testServers.forEach((server) => server.stopServer());
}
