import { splitPriceText } from '@/domain/prices/splitPriceText';

// Other currencies share £ and ₩, but unqualified they mean these. $ and ¥ have no such default.
const DEFAULT_SYMBOL_CURRENCIES = ['GBP', 'KRW'];

/** Returns the one currency that the price `text` names, or null for none or several ("$12"). */
export function detectCurrency(text: string): string | null {
  const { amountText, currencyCodes: codes } = splitPriceText(text);
  // Remaining letters mean that the marker was part of a word, like ALL in "small".
  if (codes === null || /[a-z]/.test(amountText)) return null;
  return (
    codes.find((code) => codes.length === 1 || DEFAULT_SYMBOL_CURRENCIES.includes(code)) ?? null
  );
}
