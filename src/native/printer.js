import { printAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print dialog; Android resolves.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** @type {import('../context/services').Services['printer']} */
export const printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (error.code !== CANCELLATION_CODE) throw error;
    }
  },
};
