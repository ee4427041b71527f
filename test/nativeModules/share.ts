// A replacement for react-native-share.
import type { ShareOptions } from 'react-native-share';

/** The user's choice in the share sheet. */
export const presentShareSheet = jest.fn(async (_options: ShareOptions) => ({
  success: true,
}));

export default {
  async open(options: ShareOptions): Promise<{ success: boolean }> {
    const result = await presentShareSheet(options);
    if (!result.success && options.failOnCancel !== false) {
      throw new Error('User did not share');
    }
    return result;
  },
};
