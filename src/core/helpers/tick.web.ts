/** Browsers have no haptics worth the name. */
export function tick(): void {}
