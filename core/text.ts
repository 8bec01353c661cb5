type OptionalText = string | false | undefined;

/** Joins the `parts` that are present, for addresses and for phrases that screen readers speak. */
export function joinParts(parts: OptionalText[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

export const DOT_SEPARATOR = ' · ';
