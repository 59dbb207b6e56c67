export interface Template {
  /** Lower case. */
  name: string;
  /** Named parameters with a non-empty value, by lower-case name. */
  parameters: Map<string, string>;
  /** The last level-2 heading before the template. */
  heading: string;
  /** The wikitext between the template and the end of its line. */
  trailingText: string;
}

const TOKEN_PATTERN = /\{\{|\}\}|\[\[|\]\]|\||^==([^=\n]+)==/gm;

function parseParameters(fields: string[]): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const field of fields) {
    const [name, ...valueParts] = field.split('=');
    const value = valueParts.join('=').trim();
    if (value) {
      parameters.set(name.trim().toLowerCase(), value);
    }
  }
  return parameters;
}

/** Lists top-level templates. Nested templates and links stay in the values. */
export function parseTemplates(wikitext: string): Template[] {
  const text = `${wikitext.replace(/<!--.*?-->/gs, '')}\n`;
  const templates: Template[] = [];
  let heading = '';
  let templateDepth = 0;
  let isInsideLink = false;
  let fields: string[] = [];
  let fieldStartIndex = 0;

  for (const { 0: token, 1: headingText, index } of text.matchAll(
    TOKEN_PATTERN,
  )) {
    const endIndex = index + token.length;
    if (headingText) {
      heading = headingText.trim();
      // An unclosed template must not consume the following sections.
      templateDepth = 0;
    } else if (token === '[[' || token === ']]') {
      isInsideLink = token === '[[';
    } else if (token === '{{') {
      templateDepth += 1;
      if (templateDepth === 1) {
        fields = [];
        fieldStartIndex = endIndex;
        isInsideLink = false;
      }
    } else if (token === '|' && templateDepth === 1 && !isInsideLink) {
      fields.push(text.slice(fieldStartIndex, index));
      fieldStartIndex = endIndex;
    } else if (token === '}}' && templateDepth > 0) {
      templateDepth -= 1;
      if (templateDepth === 0) {
        const [name, ...parameterFields] = [
          ...fields,
          text.slice(fieldStartIndex, index),
        ];
        templates.push({
          name: name.trim().toLowerCase(),
          parameters: parseParameters(parameterFields),
          heading,
          trailingText: text.slice(endIndex, text.indexOf('\n', endIndex)),
        });
      }
    }
  }
  return templates;
}
