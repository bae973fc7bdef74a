type AmountParseResult =
  | {cents: number}
  | {error: 'empty' | 'ambiguous' | 'tooManyDecimals' | 'negative' | 'invalid'};

/** 1,234 or 1.234: the separator may mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the whole part and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d*))?$/, // 5, 2.5, 2,50
  /^()[.,](\d+)$/, // .50
  /^(\d{1,3}(?:,\d{3})+)\.(\d*)$/, // 1,234.50
  /^(\d{1,3}(?:\.\d{3})+),(\d*)$/, // 1.234,50
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 234,50
];

export function parseAmount(input: string): AmountParseResult {
  const text = input
    .replace(/^\s*[$£€]|[$£€]\s*$/, '')
    .replace(/\s*([.,])\s*/g, '$1')
    .trim();
  if (text === '') {
    return {error: 'empty'};
  }
  if (text.startsWith('-')) {
    return {error: 'negative'};
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    return {error: 'ambiguous'};
  }
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(text)).find(
    Boolean,
  );
  if (!match) {
    return {error: 'invalid'};
  }
  const [, wholePart = '', decimals = ''] = match;
  if (decimals.length > 2) {
    return {error: 'tooManyDecimals'};
  }
  return {
    cents: Number(wholePart.replace(/\D/g, '') + decimals.padEnd(2, '0')),
  };
}

/** Formats as "1,234.50", without a currency sign. */
export function formatAmount(cents: number): string {
  const wholePart = String(Math.trunc(cents / 100)).replace(
    /\B(?=(\d{3})+$)/g,
    ',',
  );
  return `${wholePart}.${String(cents % 100).padStart(2, '0')}`;
}
