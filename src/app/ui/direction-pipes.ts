import { inject, Pipe, type PipeTransform } from '@angular/core';
import type { Words } from '../../rules/words/message';
import { Language } from './language';

@Pipe({ name: 'pieces' })
export class PiecesPipe implements PipeTransform {
  readonly transform: (words: Words) => string = inject(Language).say;
}

@Pipe({ name: 'sentence' })
export class SentencePipe implements PipeTransform {
  readonly transform: (words: Words) => string = inject(Language).say;
}
