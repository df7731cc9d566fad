const BIDI_CONTROL_PATTERN = /\p{Bidi_Control}/gu;

/** Removes the marks, embeddings, overrides and isolates that can reorder surrounding text. */
export function stripBidiControls(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, '');
}
