/** Props that stop a click from taking focus off the input being typed in. */
export const KEEPS_FOCUS = {
  onMouseDown(event: MouseEvent): void {
    const onInput =
      event.target instanceof Element && event.target.matches('input,textarea');
    if (!onInput) event.preventDefault();
  },
};
