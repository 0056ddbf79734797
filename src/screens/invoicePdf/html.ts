/** A template tag that escapes every interpolated string, so that users' text stays text. */
import escapeHtml from 'escape-html';

export interface Markup {
  markup: string;
}

type Content = string | Markup | null | false | readonly Content[];

function renderContent(content: Content | undefined): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeHtml(content);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return { markup: strings.map((text, index) => text + renderContent(contents[index])).join('') };
}
