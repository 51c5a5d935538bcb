const openWithPermission = (permission) => async (phone) => {
  await phone.page.evaluate((value) => localStorage.setItem('preview-push-permission', value), permission);
  await phone.server.call('runJob', 'create-due-notifications');
  await phone.openPath('/notifications');
};

export const scenes = [
  { name: 'notifications', isPopulated: true, prepare: openWithPermission('granted') },
  { name: 'notifications-empty', phoneOptions: {}, prepare: openWithPermission('askable') },
  { name: 'notifications-permission-denied', prepare: openWithPermission('blocked') },
  {
    name: 'notifications-long-text',
    async prepare(phone) {
      await phone.openPath('/notifications');
      await phone.pressButton(/Courts 3 and 4/);
    },
  },
  {
    name: 'notifications-offline-target-not-found',
    async prepare(phone) {
      const { professionalId } = phone.account;
      const content = { kind: 'upload', title: 'Video ready', body: 'Noah Kim · 1:24' };
      await phone.server.call('createNotification', professionalId, {
        ...content,
        targetType: 'video',
        targetId: professionalId,
      });
      await phone.openPath('/notifications');
      await phone.setConnected(false);
      await phone.pressButton(/Video ready/);
    },
  },
];
