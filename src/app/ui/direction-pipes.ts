import { Pipe, type PipeTransform } from '@angular/core';
import { piecesIsolated, quotesIsolated } from './direction';

@Pipe({ name: 'pieces' })
export class PiecesPipe implements PipeTransform {
  transform(text: string): string {
    return piecesIsolated(text);
  }
}

@Pipe({ name: 'sentence' })
export class SentencePipe implements PipeTransform {
  transform(text: string): string {
    return quotesIsolated(text);
  }
}
