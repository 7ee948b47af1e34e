import { printAsync } from 'expo-print';

import { printer } from '../../../src/native/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error(code), { code });

test('prints the HTML', async () => {
  await printer.printHtml('<p>TL-1</p>');

  expect(printAsync).toHaveBeenCalledWith({ html: '<p>TL-1</p>' });
});

test('resolves when the iOS dialog is cancelled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printHtml('<p>TL-1</p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printer.printHtml('<p>TL-1</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
