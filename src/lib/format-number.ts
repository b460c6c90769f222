const integerFormatter = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const moneyFormatter = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Returns "1 ticket" or "1,200 tickets". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormatter.format(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "$2.00". */
export function formatMoney(amount: number): string {
  return moneyFormatter.format(amount);
}

/** Returns "$55" for whole dollars, otherwise "$55.50". */
export function formatShortMoney(amount: number): string {
  return formatMoney(amount).replace(/\.00$/, '');
}
