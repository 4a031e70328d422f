import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Language } from '../data/language';
import { Page } from '../ui/page';
import { Total } from '../ui/total';
import { Forecast } from './forecast';
import { ForecastChart } from './forecast-chart';

@Component({
  selector: 'app-forecast-page',
  imports: [IonButton, Page, ForecastChart, RouterLink, Total],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './forecast-page.html',
  styles: `
    .month {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      justify-content: space-between;
      column-gap: 0.75rem;
    }
    .in-column {
      min-width: 5.75rem;
      text-align: end;
    }
  `,
})
export class ForecastPage {
  protected readonly words = inject(Language);
  protected readonly forecast = inject(Forecast);
  private readonly router = inject(Router);

  protected openMonth(index: number): void {
    void this.router.navigate([this.forecast.year()?.months[index]?.url]);
  }
}
