export { LinesPage as MenuPage } from './lines/lines-page';
