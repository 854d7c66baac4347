export function create<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) node.setAttribute(name, value);
  node.append(...children);
  return node;
}

export function parseHtml(html: string): DocumentFragment {
  const template = create('template');
  template.innerHTML = html;
  return template.content;
}

const ICONS = {
  tick: 'M5 12.5l4.5 4.5L19 7.5',
  cross: 'M6 6l12 12M18 6L6 18',
  minus: 'M5 12h14',
  plus: 'M5 12h14M12 5v14',
  up: 'M6 15l6-6 6 6',
  down: 'M6 9l6 6 6-6',
  enlarge: 'M14 4h6v6M10 20H4v-6M20 4l-6 6M4 20l6-6',
};
export type IconName = keyof typeof ICONS;

export const icon = (name: IconName) =>
  parseHtml(`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}"/></svg>`);

export function button(
  attributes: Record<string, string>,
  onPress: () => void,
  ...children: (Node | string)[]
) {
  const node = create('button', { type: 'button', ...attributes }, ...children);
  node.addEventListener('click', onPress);
  return node;
}

/** Compares plain data, which arrives as a fresh copy in every message. */
export const sameData = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);
