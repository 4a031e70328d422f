import {
  afterNextRender,
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  inject,
  input,
  output,
  signal,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent } from 'rxjs';
import { Language } from '../data/language';
import { afterPaint } from '../ui/after-paint';
import { type Bar, drawBars } from './draw-bars';

@Component({
  selector: 'app-forecast-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <canvas #canvas role="img" [attr.aria-label]="words.t('diary.forecast.chart')"></canvas>
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      height: 13rem;
    }
  `,
})
export class ForecastChart {
  readonly bars = input.required<Bar[]>();
  readonly picked = output<number>();

  protected readonly words = inject(Language);
  /** Chart.js is slow on first use, so the figures around the chart are painted first. */
  private readonly figuresShown = signal(false);
  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');
  private readonly schemeChange = toSignal(fromEvent(matchMedia('(prefers-color-scheme: dark)'), 'change'));

  constructor() {
    afterNextRender(() => afterPaint(() => this.figuresShown.set(true)));
    afterRenderEffect((onCleanup) => {
      if (!this.figuresShown()) return;
      this.schemeChange();
      const chart = drawBars(this.canvas().nativeElement, this.bars(), this.words.speaker().locale, (index) =>
        this.picked.emit(index),
      );
      onCleanup(() => chart.destroy());
    });
  }
}
