export function useMeEffects(): void {
  // Delivers price alerts.
}
