import { Directive, effect, ElementRef, inject, input, output, Renderer2 } from '@angular/core';

export interface Mark {
  eventId: string;
  title: string;
  label: string;
  time: string;
  pax: string;
  look: string;
}

export interface Cell {
  date: string;
  /** Empty if a tap would do nothing. */
  label: string;
  marks: Mark[];
}

/** `mark` is the one that was pointed at, if any. */
export interface CellTap {
  cell: Cell;
  mark: Mark | undefined;
}

/** Adds a button for each day to a venue's row. A template, with a view for each cell and mark, takes twice as long. */
@Directive({ selector: '[appWeekCells]', host: { '(click)': 'report($event)' } })
export class WeekCells {
  readonly cells = input.required<Cell[]>({ alias: 'appWeekCells' });
  readonly tapped = output<CellTap>();

  private readonly row = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly renderer = inject(Renderer2);
  private readonly buttons: HTMLButtonElement[] = [];

  constructor() {
    effect(() => this.cells().forEach((cell, index) => this.draw(cell, (this.buttons[index] ??= this.addButton()))));
  }

  protected report({ target }: Event): void {
    const isTapped = (element: Element) => element.contains(target as Node);
    const index = this.buttons.findIndex(isTapped);
    const [cell, button] = [this.cells()[index], this.buttons[index]];
    if (cell && button) this.tapped.emit({ cell, mark: cell.marks[[...button.children].findIndex(isTapped)] });
  }

  private draw({ label, marks }: Cell, button: HTMLButtonElement): void {
    button.disabled = label === '';
    button.setAttribute('aria-hidden', String(label === ''));
    button.setAttribute('aria-label', label);
    while (button.children.length > marks.length) button.lastElementChild?.remove();
    marks.forEach((mark, index) => {
      const element = button.children[index] ?? this.addMark(button);
      element.className = mark.look;
      element.setAttribute('title', mark.label);
      element.setAttribute('data-time', mark.time);
      element.setAttribute('data-pax', mark.pax);
      (element.firstChild as Node).textContent = mark.title;
    });
  }

  private addButton(): HTMLButtonElement {
    return Object.assign(this.add('button', this.row), { type: 'button', className: 'cell' });
  }

  private addMark(button: HTMLElement): HTMLElement {
    const mark = this.add('span', button);
    this.add('b', mark);
    return mark;
  }

  /** The renderer's elements take the grid's styles. */
  private add<Tag extends 'button' | 'span' | 'b'>(tag: Tag, parent: HTMLElement) {
    return parent.appendChild(this.renderer.createElement(tag) as HTMLElementTagNameMap[Tag]);
  }
}
