import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { Hotel } from '../data/hotel';
import { AmountPipe } from '../ui/amount';
import { Page } from '../ui/page';
import { Total } from '../ui/total';
import { Forecast } from './forecast';
import { ForecastChart } from './forecast-chart';

@Component({
  selector: 'app-forecast-page',
  imports: [Page, ForecastChart, RouterLink, AmountPipe, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './forecast-page.html',
  styles: `
    .in-column {
      min-width: 5.75rem;
      text-align: end;
    }
  `,
})
export class ForecastPage {
  protected readonly hotel = inject(Hotel);
  protected readonly forecast = inject(Forecast);
  private readonly router = inject(Router);

  protected openMonth(index: number): void {
    void this.router.navigate([this.forecast.months()[index]?.url]);
  }
}
