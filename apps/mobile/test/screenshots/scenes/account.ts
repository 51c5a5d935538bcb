const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley de la Cruz';

const fillField = (phone, label, text) => phone.page.getByLabel(label, { exact: true }).fill(text);

async function openTimeZoneSheet(phone) {
  await phone.openPath('/profile');
  await phone.pressButton(/^Time zone/);
}

async function addStudentOffline(phone) {
  await phone.openPath('/students');
  await phone.setConnected(false);
  await phone.pressButton('New student');
  await fillField(phone, 'Name', 'Ava Chen');
  await phone.pressButton('Save student');
  await phone.page.getByRole('tab', { name: 'More' }).click();
}

async function renderPortrait({ page }) {
  await page.setContent(`
    <svg width="300" height="300" viewBox="0 0 100 100">
      <rect width="100" height="100" fill="#8fd3ee"/><circle cx="50" cy="42" r="24" fill="#452613"/>
      <circle cx="50" cy="106" r="38" fill="#0b6b57"/><circle cx="50" cy="47" r="19" fill="#f5b68f"/>
    </svg>`);
  return { name: 'portrait.png', mimeType: 'image/png', buffer: await page.locator('svg').screenshot() };
}

export const scenes = [
  {
    name: 'more',
    phoneOptions: { hasDemoData: true, email: 'dana@example.com' },
    isPopulated: true,
    async prepare(phone) {
      await phone.server.call('runJob', 'create-due-notifications');
      await phone.openPath('/more');
    },
  },
  { name: 'profile', isPopulated: true, prepare: (phone) => phone.openPath('/profile') },
  {
    name: 'gate-pending',
    phoneOptions: { status: 'pending', email: 'elena@example.com' },
    isPopulated: true,
    prepare: (phone) => phone.openPath('/'),
  },
  { name: 'deletion', phoneOptions: {}, isPopulated: true, prepare: (phone) => phone.openPath('/account-deletion') },
  {
    name: 'gate-profile-complete',
    phoneOptions: { status: 'pending', email: 'marta@example.com' },
    async prepare(phone) {
      await phone.page.evaluate(() => localStorage.setItem('preview-push-permission', 'askable'));
      await phone.client.patch('/v1/me', { bio: 'Maths teacher', disciplines: ['Algebra', 'Calculus'] });
      await phone.openPath('/');
      await phone.page.getByText('Profile complete').waitFor();
    },
  },
  {
    name: 'gate-rejected',
    phoneOptions: {
      status: 'rejected',
      statusReason: "We couldn't verify your coaching experience. Add it to your profile.",
    },
    prepare: (phone) => phone.openPath('/'),
  },
  {
    name: 'gate-suspended-offline',
    phoneOptions: {
      status: 'suspended',
      statusReason: 'Your safeguarding certificate has expired. Send us the renewed one.',
    },
    async prepare(phone) {
      await phone.client.post('/v1/me/deletion-request', { password: phone.account.password });
      await phone.openPath('/');
      await phone.page.getByText('Requested').waitFor();
      await phone.setConnected(false);
    },
  },
  {
    name: 'deletion-incorrect-password',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/account-deletion');
      await fillField(phone, 'Confirm with your password', 'incorrect');
      await phone.pressButton('Request deletion');
      await phone.page.getByText('Password incorrect').waitFor();
    },
  },
  {
    name: 'deletion-offline',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/account-deletion');
      await phone.setConnected(false);
      await fillField(phone, 'Confirm with your password', phone.account.password);
      await phone.pressButton('Request deletion');
    },
  },
  {
    name: 'deletion-requested',
    phoneOptions: { email: 'grace@example.com' },
    async prepare(phone) {
      await phone.client.post('/v1/me/deletion-request', { password: phone.account.password });
      await phone.openPath('/account-deletion');
    },
  },
  {
    name: 'more-offline-long-name',
    phoneOptions: { name: LONG_NAME, email: 'alexandria.featherstonehaugh@riverside.example.com' },
    prepare: addStudentOffline,
  },
  {
    name: 'sign-out-unsent-work',
    phoneOptions: { email: 'tom@example.com' },
    async prepare(phone) {
      await addStudentOffline(phone);
      await phone.pressButton('Sign out');
    },
  },
  {
    name: 'sign-out-discard',
    phoneOptions: { email: 'dw@example.com' },
    async prepare(phone) {
      await addStudentOffline(phone);
      await phone.pressButton('Sign out');
      await phone.pressButton('Discard it and sign out');
    },
  },
  {
    name: 'sign-out',
    phoneOptions: { email: 'whitfield@example.com' },
    async prepare(phone) {
      await phone.openPath('/more');
      await phone.pressButton('Sign out');
    },
  },
  {
    name: 'profile-photo-saved',
    phoneOptions: {},
    async prepare(phone) {
      const portrait = await renderPortrait(phone);
      phone.page.on('filechooser', (chooser) => chooser.setFiles(portrait));
      await phone.openPath('/more');
      await phone.pressButton(/^Edit profile/);
      await phone.pressButton('Add photo');
      await phone.pressButton('Choose from gallery');
      await phone.page.getByText('Change photo').waitFor();
      await phone.pressButton('Save profile');
      await phone.pressButton(/^Edit profile/);
      await phone.pressButton('Change photo');
    },
  },
  {
    name: 'profile-camera-denied',
    phoneOptions: {},
    async prepare(phone) {
      await phone.context.grantPermissions([]);
      await phone.openPath('/profile');
      await phone.pressButton('Add photo');
      await phone.pressButton('Take a photo');
      await phone.page.getByText('Camera access is off').waitFor();
    },
  },
  { name: 'profile-time-zones', phoneOptions: { timezone: 'Africa/Accra' }, prepare: openTimeZoneSheet },
  {
    name: 'profile-time-zones-no-matches',
    phoneOptions: {},
    async prepare(phone) {
      await openTimeZoneSheet(phone);
      await fillField(phone, 'Search by city or country', 'Narnia');
    },
  },
  {
    name: 'profile-saving',
    async prepare(phone) {
      await phone.openPath('/profile');
      await fillField(phone, 'Session types', 'Group clinic');
      await phone.pressButton('Add session type');
      await phone.page.getByText('Group clinic').scrollIntoViewIfNeeded();
      await phone.page.route('**/v1/me', () => undefined);
      await phone.pressButton('Save profile');
    },
  },
  {
    name: 'profile-field-errors',
    phoneOptions: {},
    async prepare(phone) {
      await openTimeZoneSheet(phone);
      await fillField(phone, 'Search by city or country', 'mumbai');
      await phone.pressButton(/^Kolkata/);
      await fillField(phone, 'Name', '');
      await phone.pressButton('Save profile');
    },
  },
  {
    name: 'profile-failed-save',
    phoneOptions: {},
    async prepare(phone) {
      await phone.openPath('/profile');
      await phone.setConnected(false);
      await fillField(phone, 'Disciplines', 'Tennis, Strength and conditioning for junior tournament players');
      await phone.pressButton('Add discipline');
      await phone.pressButton('Save profile');
    },
  },
];
