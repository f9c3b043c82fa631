export default function stopServers() {
  for (const { stop } of globalThis.standIns) stop();
}
