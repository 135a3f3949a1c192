export { SheetPanel as Sheet } from './SheetPanel';
