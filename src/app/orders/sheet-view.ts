import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Facts } from '../ui/facts';
import type { OrderSheet } from './order-sheet';

@Component({
  selector: 'app-sheet-view',
  imports: [Facts],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './sheet-view.html',
  styleUrl: './sheet-view.css',
})
export class SheetView {
  readonly sheet = input.required<OrderSheet>();
}
