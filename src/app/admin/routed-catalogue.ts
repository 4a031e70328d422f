import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { Catalogue } from './catalogues';

/** The catalogue that the address names. Call it while a screen is being constructed. */
export const routedCatalogue = () => inject(ActivatedRoute).snapshot.data['catalogue'] as Catalogue & { url: string };
