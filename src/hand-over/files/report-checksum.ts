/**
 * The report's last line, which holds the SHA-256 of the text before it. The report contains the
 * fingerprint, so the manifest cannot list it. This line reveals damage and edits, but not forgery.
 */
export function formatChecksumLine(sha256: string): string {
  return `\n<!-- SHA-256 of the preceding text: ${sha256} -->\n`;
}
