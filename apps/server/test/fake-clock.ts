/** Tuesday 12 January 2027, 08:00 UTC. */
export const TEST_NOW = '2027-01-12T08:00:00.000Z';

export class FakeClock {
  now: string;

  constructor(now = TEST_NOW) {
    this.now = now;
  }

  getNow() {
    return this.now;
  }

  setNow(now: string) {
    this.now = new Date(now).toISOString();
  }
}
