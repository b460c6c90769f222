const GROUPED_AMOUNT = /^\d{1,3}(,\d{3})+(\.\d{0,2})?$/;
// The decimal keypad of many regions has a comma and no period.
const PLAIN_AMOUNT = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Parses "$25", "25.5", "25,50" or "1,025.00". Returns null for any other text. */
export function parseAmount(text: string): number | null {
  const digits = text.trim().replace(/^\$\s*/, '');
  if (GROUPED_AMOUNT.test(digits)) return Number(digits.replace(/,/g, ''));
  if (PLAIN_AMOUNT.test(digits)) return Number(digits.replace(',', '.'));
  return null;
}
