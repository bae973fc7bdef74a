/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Lowercase letters that have no canonical decomposition to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Removes differences of case, accents, apostrophes and whitespace. */
export function normalizeText(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[æđıłøœß]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Formats as "1 stop" or "2 stops". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** As `joinDetails`, but a line never breaks between a count and its word. */
export function joinCounts(...parts: (string | false)[]): string {
  return joinDetails(...parts.map(part => part && part.replace(' ', '\u00A0')));
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
