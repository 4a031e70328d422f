import type { Routes } from '@angular/router';
import { formRoute } from '../guards';
import { CataloguePage } from './catalogue-page';
import { CATALOGUES } from './catalogues';
import { EntryPage } from './entry-page';
import { ImportPage } from './import/import-page';
import { PropertyPage } from './property-page';

export const ADMIN_SCREENS: Routes = [
  formRoute('property', () => PropertyPage),
  { path: 'import', component: ImportPage },
  ...Object.entries(CATALOGUES).map(([path, catalogue]) => ({
    path,
    data: { catalogue: { ...catalogue, url: `/admin/${path}` } },
    children: [
      { path: '', component: CataloguePage },
      formRoute('new', () => EntryPage),
      formRoute(':id', () => EntryPage, 'id'),
    ],
  })),
];
