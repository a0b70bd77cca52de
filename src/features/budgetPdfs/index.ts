export { ExportPdfSheet } from './components/ExportPdfSheet';
