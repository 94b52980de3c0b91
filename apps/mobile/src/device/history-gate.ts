// Web only. Listeners on the window run in the order of their adding, so the entry file loads
// this before the router.

const gates = new Set<(event: PopStateEvent) => void>();

window.addEventListener('popstate', (event) => gates.forEach((gate) => gate(event)));

/** Hears Back and Forward before the router does, until `signal` is aborted. */
export function gateHistory(gate: (event: PopStateEvent) => void, signal: AbortSignal): void {
  gates.add(gate);
  signal.addEventListener('abort', () => gates.delete(gate));
}
