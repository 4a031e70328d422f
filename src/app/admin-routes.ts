import type { Routes } from '@angular/router';
import { CataloguePage } from './admin/catalogue-page';
import { CATALOGUES } from './admin/catalogues';
import { EntryPage } from './admin/entry-page';
import { ImportPage } from './admin/import/import-page';
import { PropertyPage } from './admin/property-page';
import { formRoute } from './guards';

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
