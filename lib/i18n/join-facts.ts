/** Joins independent facts on one line, and omits the absent ones. */
export function joinFacts(facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join('\u00a0· ');
}
