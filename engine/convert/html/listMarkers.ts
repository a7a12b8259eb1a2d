const BULLETS = new Map(Object.entries({ none: '', disc: '•', circle: '◦', square: '▪' }));
const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const MAX_ROMAN_NUMBER = 3999;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

function formatRoman(number: number): string {
  const numeral = ROMAN_NUMERALS.find(([, value]) => value <= number);
  return numeral ? numeral[0] + formatRoman(number - numeral[1]) : '';
}

function formatAlphabetic(number: number): string {
  const index = number - 1;
  return number > 0 ? formatAlphabetic(Math.floor(index / LETTERS.length)) + LETTERS[index % LETTERS.length] : '';
}

export function formatCounter(listStyleType: string, number: number): string {
  if (number < 1 || number > MAX_ROMAN_NUMBER) return `${number}`;
  if (listStyleType.endsWith('roman')) return formatRoman(number);
  return /alpha|latin/.test(listStyleType) ? formatAlphabetic(number) : `${number}`;
}

/** Returns an empty string for the type "none". */
export function formatListMarker(listStyleType: string, number: number): string {
  const marker = BULLETS.get(listStyleType) ?? `${formatCounter(listStyleType, number)}.`;
  return listStyleType.startsWith('upper') ? marker.toUpperCase() : marker;
}
