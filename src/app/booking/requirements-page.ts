export { LinesPage as RequirementsPage } from './lines/lines-page';
