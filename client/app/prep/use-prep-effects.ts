export function usePrepEffects(): void {
  // Schedules thaw reminders.
}
