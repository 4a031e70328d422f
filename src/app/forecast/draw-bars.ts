import { BarController, BarElement, CategoryScale, Chart, LinearScale } from 'chart.js';
import { OPEN_STATUSES, type StoredStatus } from '../../rules/records/vocabulary';

Chart.register(BarController, BarElement, CategoryScale, LinearScale);

export interface Bar {
  label: string;
  byStatus: Map<StoredStatus, bigint>;
}

export function drawBars(
  canvas: HTMLCanvasElement,
  bars: Bar[],
  locale: string,
  picked: (index: number) => void,
): Chart {
  const compact = new Intl.NumberFormat(locale, { notation: 'compact', maximumFractionDigits: 1 });
  const theme = getComputedStyle(document.documentElement);
  const colour = (token: string) => theme.getPropertyValue(`--${token}`);
  const ticks = { color: colour('muted'), font: { family: colour('ion-font-family'), size: 11 } };
  return new Chart(canvas, {
    type: 'bar',
    data: {
      labels: bars.map(({ label }) => label),
      datasets: OPEN_STATUSES.toReversed().map((status) => ({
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
      onClick: (_event, [bar]) => bar && picked(bar.index),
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
