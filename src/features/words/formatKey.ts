/** Turns a key such as tree_nuts into the label "Tree nuts". */
export function formatKey(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1).replaceAll('_', ' ');
}
