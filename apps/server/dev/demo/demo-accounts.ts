import type { AccountStatus } from '@tutor/domain';
import { hashPassword } from '../../src/features/auth/passwords';
import { createProfessional, setAccountStatus } from '../../src/features/professionals/commands';
import type { Services } from '../../src/services';
import { seedPractice } from './seed-practice';

export const DEMO_PASSWORD = 'demo-password';

type DemoAccount = {
  email: string;
  name: string;
  description: string;
  status: AccountStatus;
  statusReason?: string;
  hasPractice?: boolean;
};

export const DEMO_ACCOUNTS: readonly DemoAccount[] = [
  {
    email: 'coach@example.com',
    name: 'Dana Whitfield',
    description: 'a busy tennis coach',
    status: 'approved',
    hasPractice: true,
  },
  { email: 'new@example.com', name: 'Samir Okafor', description: 'approved, with no students', status: 'approved' },
  { email: 'pending@example.com', name: 'Elena Rossi', description: 'under review', status: 'pending' },
  {
    email: 'rejected@example.com',
    name: 'Tom Becker',
    description: 'rejected',
    status: 'rejected',
    statusReason: "We couldn't verify your coaching experience. Add it to your profile and contact us.",
  },
  {
    email: 'suspended@example.com',
    name: 'Grace Liu',
    description: 'suspended',
    status: 'suspended',
    statusReason: 'Your safeguarding certificate has expired. Send us the renewed one to continue.',
  },
];

/** Does nothing when the database already has an account. */
export async function seedDemoAccounts(services: Services): Promise<void> {
  if (await services.database.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const { timeZone: timezone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const { email, name, status, statusReason, hasPractice } of DEMO_ACCOUNTS) {
    const passwordHash = await hashPassword(DEMO_PASSWORD);
    const { professionalId } = await createProfessional(services, { email, name, passwordHash, timezone });
    if (status !== 'pending') await setAccountStatus(services, professionalId, status, statusReason);
    if (hasPractice) await seedPractice(services, professionalId);
  }
}
