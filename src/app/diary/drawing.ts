// For the cells that the Diary makes by code.

export function setAttribute(element: Element, name: string, value: string): void {
  if (value) element.setAttribute(name, value);
  else element.removeAttribute(name);
}

/** Gives each item one of the parent's children, and reuses those that are there, so that the focus stays. */
export function drawChildren<Item>(
  parent: Element,
  items: readonly Item[],
  add: () => Element,
  draw: (item: Item, child: Element) => void,
): void {
  while (parent.childElementCount > items.length) parent.lastElementChild?.remove();
  items.forEach((item, index) => draw(item, parent.children[index] ?? add()));
}
