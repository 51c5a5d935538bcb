async function startExport(phone, handleDownload) {
  await phone.page.route('**/v1/exports/*', handleDownload);
  await phone.openPath('/export');
  await phone.pressButton('Export and share');
}

export const scenes = [
  { name: 'export', isPopulated: true, prepare: (phone) => phone.openPath('/export') },
  { name: 'export-working', prepare: (phone) => startExport(phone, () => undefined) },
  { name: 'export-failed', prepare: (phone) => startExport(phone, (route) => route.abort()) },
  {
    name: 'export-offline',
    async prepare(phone) {
      await phone.openPath('/export');
      await phone.setConnected(false);
    },
  },
];
