const MAX_TYPED_TEXT_LENGTH = 100;

/** The message for a name, address or other typed text that is refused. */
export function getTypedTextError(text: string): string | undefined {
  return text.trim().length > MAX_TYPED_TEXT_LENGTH
    ? `That’s too long. Use at most ${MAX_TYPED_TEXT_LENGTH} characters.`
    : undefined;
}
