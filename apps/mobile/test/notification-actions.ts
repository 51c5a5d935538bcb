import { fetchRows } from '../../server/test/factories';

export async function createNotification(server, phone, fields = {}) {
  const content = {
    kind: 'operational',
    title: 'Courts closed',
    body: 'Until Monday',
    targetType: null,
    targetId: null,
  };
  await server.call('createNotification', phone.account.professionalId, { ...content, ...fields });
  return (await fetchRows(phone.client, 'notifications')).at(-1);
}

export async function fetchReadFlags(phone) {
  return (await fetchRows(phone.client, 'notifications')).map(({ read }) => read);
}
