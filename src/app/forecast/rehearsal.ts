import type { Injector } from '@angular/core';
import { afterPaint } from '../ui/after-paint';
import { drawBars } from './draw-bars';
import { Forecast } from './forecast';

/** The figures, and Chart.js above all, are several times slower on their first use, so that use happens unseen. */
export function rehearseForecast(injector: Injector): void {
  const forecast = injector.get(Forecast);
  forecast.byStatus();
  forecast.byType();
  afterPaint(() => {
    const chart = drawBars(document.createElement('canvas'), forecast.months(), () => undefined);
    // Chart.js does not draw on a canvas outside the page unless it is told to.
    chart.update();
    chart.destroy();
  });
}
