import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { type Catalogue, CATALOGUES } from './catalogues';

/** The catalogue that the address names. Call it while a screen is being constructed. */
export function routedCatalogue(): Catalogue & { url: string } {
  const path = inject(ActivatedRoute).snapshot.data['catalogue'] as keyof typeof CATALOGUES;
  return { ...(CATALOGUES[path] as Catalogue), url: `/admin/${path}` };
}
