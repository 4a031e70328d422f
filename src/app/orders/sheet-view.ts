import { NgTemplateOutlet } from '@angular/common';
import { afterRenderEffect, ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { afterPaint } from '../ui/after-paint';
import type { Sheet, SheetPart, SheetTable } from './sheet';

const SCREENFUL = 16;
const MORE_ROWS = 400;

/** The browser lays a stretch out only when it is near the screen. Until then its rows give its height. */
interface Stretch {
  parts: SheetPart[];
  rows: number;
}

function rowsIn(part: SheetPart): number {
  if (part.kind === 'table') return part.rows.length + 1;
  if (part.kind === 'facts') return part.facts.length;
  return part.kind === 'title' ? 4 : 2;
}

/** Draws a screenful at once, and the rest in steps, so that a long sheet opens as quickly as a short one. */
@Component({
  selector: 'app-sheet-view',
  imports: [NgTemplateOutlet, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sheet-view.html',
  styleUrl: './sheet-view.css',
})
export class SheetView {
  readonly sheet = input.required<Sheet>();

  private readonly identity = computed(() => `${this.sheet().label} ${this.sheet().fileName}`);
  private readonly limit = linkedSignal({ source: this.identity, computation: () => SCREENFUL });
  protected readonly shown = computed(() => {
    const stretches: Stretch[] = [];
    let room = this.limit();
    for (const part of this.sheet().parts) {
      if (room <= 0) return { stretches, more: true };
      let stretch = stretches.at(-1);
      if (!stretch || stretch.rows >= SCREENFUL) stretches.push((stretch = { parts: [], rows: 0 }));
      stretch.parts.push(part.kind === 'table' ? { ...part, rows: part.rows.slice(0, room) } : part);
      stretch.rows += rowsIn(part);
      room -= rowsIn(part);
    }
    return { stretches, more: room < 0 };
  });

  constructor() {
    afterRenderEffect(() => {
      if (this.shown().more) afterPaint(() => this.limit.update((rows) => rows + MORE_ROWS));
    });
  }

  protected sidesOf({ columns }: SheetTable) {
    const text = columns.findIndex(({ kind }) => kind === 'text');
    const classes = columns.map(({ kind }) => `is-${kind}`);
    return { text, before: classes.slice(0, text), after: classes.slice(text + 1) };
  }
}
