import type { WriteTransaction } from '../../src/database/write-transaction';
import type { Services } from '../../src/services';

export async function seedVideos(_services: Services, _transaction: WriteTransaction): Promise<void> {}
