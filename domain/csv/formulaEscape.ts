/**
 * Text that a spreadsheet would evaluate, which export prefixes with an apostrophe. It includes
 * such text after apostrophes of its own, so that removing one always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
