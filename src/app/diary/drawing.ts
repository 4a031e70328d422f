// For what the Diary makes by code.
import { inject, Renderer2 } from '@angular/core';

/** Adds elements that take the styles of the grid that they are drawn for. Make it while constructing a directive. */
export class Pen {
  private readonly renderer = inject(Renderer2);

  add<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, parent: Element): HTMLElementTagNameMap[Tag] {
    return parent.appendChild(this.renderer.createElement(tag) as HTMLElementTagNameMap[Tag]);
  }

  addShape(tag: 'svg' | 'path', parent: Element): SVGElement {
    return parent.appendChild(this.renderer.createElement(tag, 'svg') as SVGElement);
  }

  addCell(row: Element): HTMLButtonElement {
    return Object.assign(this.add('button', row), { type: 'button', className: 'cell' });
  }
}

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
