import { connectDatabase } from '../database/connection';
import { runAdminCommand } from './run-admin-command';

jest.mock('../database/connection', () => ({ connectDatabase: jest.fn(() => ({ pool: { end: jest.fn() } })) }));

test('uses the development database when DATABASE_URL is unset', async () => {
  await runAdminCommand(['--help'], { environment: {}, printLine: jest.fn() });

  expect(connectDatabase).toHaveBeenCalledWith(
    'postgres://postgres:postgres@localhost:5432/tutor_dev',
    expect.anything(),
  );
});
