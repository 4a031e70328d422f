import { Directive, effect, ElementRef, inject, input, output } from '@angular/core';
import { Language } from '../data/language';
import { drawChildren, Pen, setAttribute } from './drawing';
import type { HeldDay } from './month-layout';
import { drawVenueLabel, type Labelled } from './venue-label';

interface Week {
  days: HeldDay[];
  /** Empty for a week that has nothing to open. */
  label: string;
  freeSaturday: string;
}

export interface MonthRow extends Labelled {
  /** In rems. */
  height: number;
  viewBox: string;
  paths: { look: string; outline: string }[];
  weeks: Week[];
}

export interface InWeek extends Pick<Labelled, 'venue'>, Pick<Week, 'days'> {
  event: MouseEvent;
  button: HTMLButtonElement;
}

interface Drawn {
  line: HTMLElement;
  label: HTMLElement;
  weeks: HTMLElement;
  picture: SVGElement;
  buttons: HTMLButtonElement[];
}

/** Draws each venue's month, with a button over each week. A template, with a view for each part, takes twice as long. */
@Directive({
  selector: '[appMonthRows]',
  host: { '(click)': 'report($event, tapped)', '(mousemove)': 'report($event, pointed)' },
})
export class MonthRows {
  readonly rows = input.required<MonthRow[]>({ alias: 'appMonthRows' });
  readonly tapped = output<InWeek>();
  readonly pointed = output<InWeek>();

  private readonly list = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly words = inject(Language);
  private readonly pen = new Pen();
  private readonly drawn: Drawn[] = [];

  constructor() {
    effect(() => {
      for (const { line } of this.drawn.splice(this.rows().length)) line.remove();
      this.rows().forEach((row, index) => this.draw(row, (this.drawn[index] ??= this.addRow())));
    });
  }

  protected report(event: MouseEvent, to: MonthRows['tapped']): void {
    const button = event.target as HTMLButtonElement;
    const index = this.drawn.findIndex(({ buttons }) => buttons.includes(button));
    const row = this.rows()[index];
    const week = row?.weeks[this.drawn[index]?.buttons.indexOf(button) ?? -1];
    if (row && week?.label) to.emit({ event, button, venue: row.venue, days: week.days });
  }

  private draw(row: MonthRow, { line, label, weeks, picture, buttons }: Drawn): void {
    line.setAttribute('aria-label', row.venue.name);
    drawVenueLabel(label, row, this.words.speaker(), this.pen);
    weeks.style.minHeight = `${row.height}rem`;
    picture.setAttribute('viewBox', row.viewBox);
    drawChildren(
      picture,
      row.paths,
      () => this.pen.addShape('path', picture),
      ({ look, outline }, path) => {
        path.setAttribute('class', look);
        path.setAttribute('d', outline);
      },
    );
    for (const spare of buttons.splice(row.weeks.length)) spare.remove();
    row.weeks.forEach((week, index) => {
      const button = (buttons[index] ??= this.pen.addCell(weeks));
      setAttribute(button, 'aria-label', week.label);
      setAttribute(button, 'aria-hidden', week.label ? '' : 'true');
      button.disabled = !week.label;
      button.textContent = week.freeSaturday;
    });
  }

  private addRow(): Drawn {
    const line = Object.assign(this.pen.add('div', this.list), { className: 'line', role: 'group' });
    const label = this.pen.add('div', line);
    const weeks = Object.assign(this.pen.add('div', line), { className: 'weeks' });
    const picture = this.pen.addShape('svg', weeks);
    picture.setAttribute('aria-hidden', 'true');
    picture.setAttribute('preserveAspectRatio', 'none');
    return { line, label, weeks, picture, buttons: [] };
  }
}
