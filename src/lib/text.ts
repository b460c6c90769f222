/** Counts code points, as the server does. `text.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with a middle dot: "Odd side · 2 hr limit". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
