export { ConfirmPositions } from './confirm-positions';
export { ImportHoldingsScreen } from './import-holdings-screen';
export { SkippedPositionRow } from './skipped-position-row';
export { useExportHoldings } from './use-export-holdings';
