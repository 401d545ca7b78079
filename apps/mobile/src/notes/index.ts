export { HoldingNoteCard } from './holding-note-card';
