/** Replaces a service call to hold the app in its loading state. */
export function neverSettle(): Promise<never> {
  return new Promise(() => {});
}
