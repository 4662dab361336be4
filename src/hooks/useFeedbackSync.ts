export function useFeedbackSync(): void {}
