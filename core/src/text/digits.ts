const ARABIC_INDIC_ZERO = 0x0660;

/** Reads Arabic-Indic and Persian digits as the ASCII digits they stand for. */
export function toAsciiDigits(text: string): string {
  // Both runs of digits start at a code point that ends in hex 0.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicIndicDigits(text: string): string {
  return text
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/(\d),(?=\d)/g, '$1٬')
    .replace(/\d/g, (digit) =>
      String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
    );
}

/** A typed or pasted figure in ASCII digits, without spaces or invisible marks. */
export function cleanFigure(text: string): string {
  return toAsciiDigits(text).replace(/[\s\p{Cf}]/gu, '');
}
