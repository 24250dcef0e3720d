// Phones have no address bar and no reload, so there is nothing to guard.

export function hearBrowserBackFirst(): void {}

export function useBrowserGuard(_dirty: boolean): void {}
