import { Directive, effect, ElementRef, inject, input, output } from '@angular/core';
import { drawChildren, Pen, setAttribute } from './drawing';
import type { Mark } from './week-marks';

export interface Cell {
  date: string;
  /** Only for a free cell that can be booked. Any other goes by its marks. */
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
  private readonly pen = new Pen();
  private readonly buttons: HTMLButtonElement[] = [];

  constructor() {
    effect(() =>
      this.cells().forEach((cell, index) =>
        this.draw(cell, (this.buttons[index] ??= this.pen.addCell(this.row)), index),
      ),
    );
  }

  protected report({ target }: Event): void {
    const isTapped = (element: Element) => element.contains(target as Node);
    const index = this.buttons.findIndex(isTapped);
    const [cell, button] = [this.cells()[index], this.buttons[index]];
    if (cell && button) this.tapped.emit({ cell, mark: cell.marks[[...button.children].findIndex(isTapped)] });
  }

  private draw({ label, marks }: Cell, button: HTMLButtonElement, index: number): void {
    const isBlank = label === '' && marks.length === 0;
    button.disabled = isBlank;
    setAttribute(button, 'aria-label', label);
    setAttribute(button, 'aria-describedby', marks.length > 0 ? `week-day-${index}` : '');
    setAttribute(button, 'aria-hidden', isBlank ? 'true' : '');
    drawChildren(
      button,
      marks,
      () => this.addMark(button),
      (mark, element) => this.drawMark(mark, element),
    );
  }

  private drawMark({ look, label, text }: Mark, element: Element): void {
    const isPlain = typeof text === 'string';
    setAttribute(element, 'class', look);
    setAttribute(element, 'aria-label', label);
    setAttribute(element, 'title', isPlain ? '' : label);
    // A new text node would need a new box too.
    if (isPlain && element.firstChild instanceof Text) element.firstChild.data = text;
    else element.textContent = isPlain ? text : '';
    if (!isPlain) for (const part of text) this.pen.add('span', element).textContent = part;
  }

  private addMark(button: HTMLButtonElement): HTMLSpanElement {
    const mark = this.pen.add('span', button);
    mark.role = 'img';
    return mark;
  }
}
