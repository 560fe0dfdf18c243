/** `inert` also keeps the keyboard's focus out. */
export const covered = (hidden) => ({ 'aria-hidden': hidden, inert: hidden });

export function rememberFocus() {
  const opener = document.activeElement;
  return () => document.activeElement === document.body && opener.focus({ preventScroll: true });
}
