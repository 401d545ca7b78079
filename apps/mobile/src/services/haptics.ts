export interface Haptics {
  notifySuccess(): void;
  notifySelection(): void;
}
