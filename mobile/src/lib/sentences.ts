type Part = string | false | null | undefined;

/** Joins the parts that are there, so that a voice pauses after each. */
export function sentences(...parts: Part[]): string {
  return parts
    .flatMap((part) => (part ? [/[.!?؟…]$/.test(part) ? part : `${part}.`] : []))
    .join('\n');
}

/** Joins the parts that are there into one label for a screen reader. */
export function phrase(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}
