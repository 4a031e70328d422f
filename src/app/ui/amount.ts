import { Pipe, type PipeTransform } from '@angular/core';
import { formatAmount } from '../../rules/money/money';

@Pipe({ name: 'amount' })
export class AmountPipe implements PipeTransform {
  transform(hundredths: bigint): string {
    return formatAmount(hundredths);
  }
}
