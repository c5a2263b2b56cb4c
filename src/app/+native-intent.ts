/** A link that arrives while the app is open is ignored: it would cover Broadcast or a form. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  return link.initial ? link.path : null;
}
