/** Props that hide a covered view from screen readers and the Tab key. */
export function outOfReach(covered: boolean): { readonly inert: boolean } {
  return { inert: covered };
}
