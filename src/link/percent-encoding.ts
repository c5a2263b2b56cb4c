/** Returns `text` unchanged unless all of it is valid percent-encoding: a password may hold a `%`. */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
