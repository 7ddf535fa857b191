/** Characters that Unicode normalization does not decompose into a base letter and an accent. */
const replacementsByCharacter: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ə: 'a',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '×': 'x',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(replacementsByCharacter).join('')}]`, 'g');
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼ]/g;
/** White space and ASCII, Latin-1 and general punctuation. Letters of every script are kept. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f]+/g;

/** Returns lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_CHARACTERS, (character) => replacementsByCharacter[character] ?? character)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the normalized words of `text`; none when it has no letter or digit. */
export function splitSearchWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}
