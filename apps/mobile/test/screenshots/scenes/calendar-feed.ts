const FEED_URL_PATTERN = '**/v1/calendar-feed';

async function openEnabledFeed(phone) {
  await phone.client.put('/v1/calendar-feed');
  await phone.openPath('/calendar-feed');
  await phone.page.getByText('Your private link').waitFor();
}

export const scenes = [
  { name: 'calendar-feed', phoneOptions: {}, isPopulated: true, prepare: openEnabledFeed },
  { name: 'calendar-feed-off', phoneOptions: {}, prepare: (phone) => phone.openPath('/calendar-feed') },
  {
    name: 'calendar-feed-replace',
    phoneOptions: {},
    async prepare(phone) {
      await openEnabledFeed(phone);
      await phone.pressButton('Replace link');
    },
  },
  {
    name: 'calendar-feed-offline',
    phoneOptions: {},
    async prepare(phone) {
      await openEnabledFeed(phone);
      await phone.setConnected(false);
    },
  },
  {
    name: 'calendar-feed-loading',
    phoneOptions: {},
    async prepare(phone) {
      await phone.page.route(FEED_URL_PATTERN, () => undefined);
      await phone.openPath('/calendar-feed');
    },
  },
  {
    name: 'calendar-feed-failed',
    phoneOptions: {},
    async prepare(phone) {
      await phone.page.route(FEED_URL_PATTERN, (route) => route.abort());
      await phone.openPath('/calendar-feed');
    },
  },
  {
    name: 'calendar-feed-offline-before-loading',
    phoneOptions: {},
    async prepare(phone) {
      await phone.page.route(FEED_URL_PATTERN, (route) => route.abort());
      await phone.openPath('/calendar-feed');
      await phone.setConnected(false);
    },
  },
];
