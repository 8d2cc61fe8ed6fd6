/** Joins the labels that are present: `Market line · 1042`. */
export function joinLabels(
  ...labels: (string | false | null | undefined)[]
): string {
  return labels.filter(Boolean).join(' · ');
}
