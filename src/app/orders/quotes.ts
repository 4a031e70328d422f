import { inject, Injectable } from '@angular/core';
import { Connection } from '../data/connection';

@Injectable({ providedIn: 'root' })
export class Quotes {
  private readonly connection = inject(Connection);

  async share(eventId: string): Promise<void> {
    await this.connection.store.open(eventId);
  }
}
