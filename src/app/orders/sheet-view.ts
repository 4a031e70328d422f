import { afterRenderEffect, ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { NgTemplateOutlet } from '@angular/common';
import { RouterLink } from '@angular/router';
import { afterPaint } from '../ui/after-paint';
import type { Sheet, SheetPart } from './sheet';

const FIRST_ROWS = 20;
const MORE_ROWS = 80;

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
  private readonly limit = linkedSignal({ source: this.identity, computation: () => FIRST_ROWS });
  protected readonly shown = computed(() => {
    const parts: SheetPart[] = [];
    let room = this.limit();
    for (const part of this.sheet().parts) {
      if (room <= 0) return { parts, more: true };
      parts.push(part.kind === 'table' && part.rows.length > room ? { ...part, rows: part.rows.slice(0, room) } : part);
      room -= part.kind === 'table' ? part.rows.length : 1;
    }
    return { parts, more: room < 0 };
  });

  constructor() {
    afterRenderEffect(() => {
      if (this.shown().more) afterPaint(() => this.limit.update((rows) => rows + MORE_ROWS));
    });
  }
}
