export { ConfirmPositions } from './confirm-positions';
export type { ImportSelection } from './confirm-positions.rules';
export { ImportHoldingsScreen } from './import-holdings-screen';
export { SkippedPositionRow } from './skipped-position-row';
export { useExportHoldings } from './use-export-holdings';
