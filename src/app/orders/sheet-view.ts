import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { OrderSheet } from './order-sheet';

@Component({
  selector: 'app-sheet-view',
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sheet-view.html',
  styleUrl: './sheet-view.css',
})
export class SheetView {
  readonly sheet = input.required<OrderSheet>();
}
