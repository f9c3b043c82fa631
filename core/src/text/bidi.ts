const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Fences in a user's text, so that it cannot reorder the sentence around it. */
export function isolate(text: string): string {
  return `\u2068${text.replace(DIRECTION_CONTROLS, '')}\u2069`;
}

/** Keeps a phone number or code in left-to-right order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
