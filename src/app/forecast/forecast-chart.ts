import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  type ElementRef,
  inject,
  input,
  output,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { BarController, BarElement, CategoryScale, Chart, LinearScale } from 'chart.js';
import { fromEvent } from 'rxjs';
import { keysOf, OPEN_STATUSES, type StoredStatus } from '../../rules/vocabulary';
import { afterPaint } from '../ui/after-paint';

Chart.register(BarController, BarElement, CategoryScale, LinearScale);

export interface Bar {
  label: string;
  byStatus: Map<StoredStatus, bigint>;
}

const compact = new Intl.NumberFormat('en', { notation: 'compact', maximumFractionDigits: 1 });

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
  private chart: Chart | undefined;

  constructor() {
    const lifetime = inject(DestroyRef);
    lifetime.onDestroy(() => this.chart?.destroy());
    afterRenderEffect(() => {
      this.schemeChange();
      const bars = this.bars();
      // Chart.js takes as long as the rest of the screen, so the figures do not wait for it.
      afterPaint(() => {
        this.chart?.destroy();
        if (!lifetime.destroyed) this.chart = this.draw(bars);
      });
    });
  }

  private draw(bars: Bar[]): Chart {
    const theme = getComputedStyle(document.documentElement);
    const colour = (token: string) => theme.getPropertyValue(`--${token}`);
    const ticks = { color: colour('muted'), font: { family: colour('ion-font-family'), size: 11 } };
    return new Chart(this.canvas().nativeElement, {
      type: 'bar',
      data: {
        labels: bars.map(({ label }) => label),
        datasets: keysOf(OPEN_STATUSES)
          .reverse()
          .map((status) => ({
            data: bars.map(({ byStatus }) => Number(byStatus.get(status) ?? 0n) / 100),
            backgroundColor: colour(status),
            borderColor: colour('hold-edge'),
            borderWidth: status === 'hold' ? 1 : 0,
            borderSkipped: false,
          })),
      },
      options: {
        animation: false,
        maintainAspectRatio: false,
        events: ['click'],
        interaction: { mode: 'index', intersect: false },
        onClick: (_event, [bar]) => bar && this.picked.emit(bar.index),
        scales: {
          x: {
            stacked: true,
            grid: { display: false },
            border: { color: colour('ink') },
            ticks: { ...ticks, autoSkip: false, maxRotation: 0, font: { ...ticks.font, size: 10 } },
          },
          y: {
            stacked: true,
            suggestedMax: 100,
            grid: { color: colour('hairline'), tickLength: 4 },
            border: { display: false },
            ticks: { ...ticks, maxTicksLimit: 5, callback: (value) => compact.format(Number(value)) },
          },
        },
      },
    });
  }
}
