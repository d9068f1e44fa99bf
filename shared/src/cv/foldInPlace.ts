const ASCII_LETTERS: Record<string, string> = { ı: 'i', ş: 's', ğ: 'g', ü: 'u', ö: 'o', ç: 'c', â: 'a' };

/** Folds case and Turkish letters. Unlike `foldText`, it keeps every character at its index. */
export function foldInPlace(text: string): string {
  return text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/[ışğüöçâ]/g, (letter) => ASCII_LETTERS[letter] ?? letter);
}
