export function useShopEffects(): void {
  // Sends queued list changes.
}
