import { FakeClock } from '../../test/fake-clock';
import { createTokenServices, signToken, verifyToken } from './tokens';

async function arrangeVerifiedToken() {
  const services = await createTokenServices('secret', new FakeClock());
  const token = await signToken(services, 'download', { userId: 'user', refreshTokenId: 'device' });
  await verifyToken(services, 'download', token);
  return { services, token };
}

test('a verified token still expires after 15 minutes', async () => {
  const { services, token } = await arrangeVerifiedToken();

  services.clock.setNow('2027-01-12T08:15:00Z');

  await expect(verifyToken(services, 'download', token)).rejects.toMatchObject({ status: 401 });
});

test('a verified token is still refused for another purpose', async () => {
  const { services, token } = await arrangeVerifiedToken();

  await expect(verifyToken(services, 'upload', token)).rejects.toMatchObject({ status: 401 });
});
