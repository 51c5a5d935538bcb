import type { WriteTransaction } from '../../src/database/write-transaction';

export async function seedNotifications(_transaction: WriteTransaction): Promise<void> {}
