/**
 * Builds an accessibility label from the parts that are present. A status belongs in the label:
 * ARIA allows no value on a button or a tab.
 */
export function joinLabelParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
