/** Characters that Unicode decomposition leaves unchanged, with the letters that people type for them. */
const TYPED_EQUIVALENTS: Readonly<Record<string, string>> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};

/** Removes case, accents and repeated whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => TYPED_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when `name` contains every word of `query`, ignoring case and accents. */
export function matchesName(name: string, query: string): boolean {
  const normalizedName = normalizeSearchText(name);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedName.includes(word));
}
