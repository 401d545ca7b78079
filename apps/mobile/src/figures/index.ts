export { DatedText } from './dated-text';
export { SourceList } from './source-list';
