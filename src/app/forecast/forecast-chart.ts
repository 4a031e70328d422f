import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  input,
  output,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent } from 'rxjs';
import { type Bar, drawBars } from './draw-bars';

@Component({
  selector: 'app-forecast-chart',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <canvas #canvas role="img" aria-label="Weighted revenue by month. The same figures follow as a list."></canvas>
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

  private readonly canvas = viewChild.required<ElementRef<HTMLCanvasElement>>('canvas');
  private readonly schemeChange = toSignal(fromEvent(matchMedia('(prefers-color-scheme: dark)'), 'change'));

  constructor() {
    afterRenderEffect((onCleanup) => {
      this.schemeChange();
      const chart = drawBars(this.canvas().nativeElement, this.bars(), (index) => this.picked.emit(index));
      onCleanup(() => chart.destroy());
    });
  }
}
