/** HTML that is safe to embed without escaping. */
export interface Markup {
  html: string;
}

/** `undefined` and `false` render nothing, so that a condition can guard a part. */
type MarkupValue = Markup | Markup[] | string | number | undefined | false;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: MarkupValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return Array.isArray(value) ? value.map(renderValue).join('') : value.html;
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.reduce(
      (html, literal, index) => html + renderValue(values[index - 1]) + literal,
    ),
  };
}

/** Returns a CSS string literal that can end neither itself nor its `<style>` element. */
export function quoteCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

/** Splits `items` into consecutive groups of at most `size`, each of which stays on one page. */
export function splitIntoBlocks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
