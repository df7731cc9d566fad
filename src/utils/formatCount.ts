const UNITS = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1000, suffix: 'K' },
];

const integerFormat = new Intl.NumberFormat('en');

/** "4,812". */
export function formatCount(count: number): string {
  return integerFormat.format(count);
}

/** "999", "1.2K", "34K", "5.6M". Hermes on iOS has no compact notation. */
export function formatCompactCount(count: number): string {
  const unit = UNITS.find(({ size }) => count >= size);
  if (!unit) return String(count);
  const tenths = Math.floor((count * 10) / unit.size);
  return `${tenths < 100 ? tenths / 10 : Math.floor(tenths / 10)}${unit.suffix}`;
}

/** "1 reply", "1,204 replies". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
