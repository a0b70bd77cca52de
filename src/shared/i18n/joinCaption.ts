/** Joins the non-empty `parts` with middle dots. */
export function joinCaption(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
