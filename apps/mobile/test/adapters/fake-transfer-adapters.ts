export function createFakeTransferAdapters() {
  return {
    contactPicker: { pickContact: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    filePicker: { pickSpreadsheet: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    fileSharer: { shareFile: jest.fn().mockResolvedValue(undefined), deleteSharedCopy: jest.fn() },
  };
}
