/** A phone holds the whole app already. */
export function useOfflineStart(): void {}
