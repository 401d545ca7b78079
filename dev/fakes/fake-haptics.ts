import type { Haptics } from '~/services';

export class FakeHaptics implements Haptics {
  readonly events: ('success' | 'selection')[] = [];

  notifySuccess(): void {
    this.events.push('success');
  }

  notifySelection(): void {
    this.events.push('selection');
  }
}
