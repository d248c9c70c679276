export function useAccountEffects(): void {
  // Sends the store's entitlement to the server.
}
