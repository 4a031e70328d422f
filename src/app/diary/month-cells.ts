import { Directive, effect, ElementRef, inject, input, Renderer2 } from '@angular/core';
import { drawChildren, setAttribute } from './drawing';

export interface WeekCell {
  /** Empty for a week that has nothing to open. */
  label: string;
  freeSaturday: string;
}

export interface MonthPicture {
  viewBox: string;
  paths: { look: string; outline: string }[];
  weeks: WeekCell[];
}

/** Draws a venue's month, and a button over each week. A template, with a view for each, takes twice as long. */
@Directive({ selector: '[appMonthCells]' })
export class MonthCells {
  readonly picture = input.required<MonthPicture>({ alias: 'appMonthCells' });

  private readonly row = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  /** Its elements take the grid's styles. */
  private readonly renderer = inject(Renderer2);
  private readonly svg = this.addShape('svg', this.row);
  private readonly buttons: HTMLButtonElement[] = [];

  constructor() {
    this.svg.setAttribute('aria-hidden', 'true');
    this.svg.setAttribute('preserveAspectRatio', 'none');
    effect(() => this.draw(this.picture()));
  }

  private draw({ viewBox, paths, weeks }: MonthPicture): void {
    this.svg.setAttribute('viewBox', viewBox);
    drawChildren(
      this.svg,
      paths,
      () => this.addShape('path', this.svg),
      ({ look, outline }, path) => {
        path.setAttribute('class', look);
        path.setAttribute('d', outline);
      },
    );
    for (const spare of this.buttons.splice(weeks.length)) spare.remove();
    weeks.forEach(({ label, freeSaturday }, index) => {
      const button = (this.buttons[index] ??= this.addButton(index));
      setAttribute(button, 'aria-label', label);
      setAttribute(button, 'aria-hidden', label ? '' : 'true');
      button.disabled = !label;
      button.textContent = freeSaturday;
    });
  }

  private addShape(tag: 'svg' | 'path', parent: Element): SVGElement {
    return parent.appendChild(this.renderer.createElement(tag, 'svg') as SVGElement);
  }

  private addButton(week: number): HTMLButtonElement {
    const button = this.renderer.createElement('button') as HTMLButtonElement;
    return this.row.appendChild(Object.assign(button, { type: 'button', className: 'cell', value: String(week) }));
  }
}
