const dollarFormat = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
});
const centFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function toCents(amountUsd: number): number {
    return Math.round(amountUsd * 100);
}

/** "$20,000", with cents only if the amount has them: "$149.50". */
export function formatUsd(amountUsd: number): string {
    return (Number.isInteger(amountUsd) ? dollarFormat : centFormat).format(amountUsd);
}

/** "$22.4k". Hermes on iOS does not implement the compact notation of Intl.NumberFormat. */
export function formatCompactUsd(amountUsd: number): string {
    return amountUsd < 1000 ? formatUsd(amountUsd) : `$${Math.round(amountUsd / 100) / 10}k`;
}
