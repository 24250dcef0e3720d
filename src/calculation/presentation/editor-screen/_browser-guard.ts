/** Phones have no address bar and no reload, so there is nothing to guard. */
export function useBrowserGuard(_dirty: boolean): void {}
