/** Control characters other than the line feed, zero-width spaces and byte-order marks. */
const INVISIBLE_PATTERN = /[^\P{Cc}\n\t]|[\u200b\ufeff\ufffe\uffff]/gu;
const EDGE_PATTERN = /^[\s\p{Cf}]+|(?<![\s\p{Cf}])[\s\p{Cf}]+$/gu;
const PLAIN_PATTERN = /^[ -~\u0621-\u064a]*$/;
/** An apostrophe before a character with which a formula can start. */
const FORMULA_GUARD_PATTERN = /^'+[=+\-@＝＋－＠]/;

/** Removes the differences that nobody sees in a spreadsheet. */
export function cleanCellText(text: string): string {
  return PLAIN_PATTERN.test(text)
    ? text.trim()
    : text
        .replace(INVISIBLE_PATTERN, '')
        .replace(/\p{Zs}/gu, ' ')
        .replace(EDGE_PATTERN, '')
        .normalize('NFC');
}

export function removeFormulaGuard(text: string): string {
  return FORMULA_GUARD_PATTERN.test(text) ? text.slice(1) : text;
}

/** Protects a text's own leading apostrophe from `removeFormulaGuard`. */
export function escapeFormulaGuard(text: string): string {
  return FORMULA_GUARD_PATTERN.test(text) ? `'${text}` : text;
}
