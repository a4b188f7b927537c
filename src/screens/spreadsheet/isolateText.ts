/** Keeps text from a file, which can be in either script, in its own direction within a line. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
