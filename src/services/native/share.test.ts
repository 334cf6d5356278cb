import ShareSheet from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('a completed share', () => {
  beforeEach(() => {
    ShareSheet.open.mockResolvedValue({ success: true });
  });

  it('resolves to "shared"', async () => {
    expect(await share.shareFiles(['file:///a.md'])).toBe('shared');
  });

  it('sends one file as url', async () => {
    await share.shareFiles(['file:///a.epub']);

    expect(ShareSheet.open).toHaveBeenLastCalledWith(expect.objectContaining({ url: 'file:///a.epub' }));
  });

  it('sends several files as urls', async () => {
    const urls = ['file:///a.md', 'file:///a.json'];

    await share.shareFiles(urls);

    expect(ShareSheet.open).toHaveBeenLastCalledWith(expect.objectContaining({ urls }));
  });
});

describe('a cancelled share', () => {
  beforeEach(() => {
    ShareSheet.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });
  });

  it('resolves to "cancelled" for files', async () => {
    expect(await share.shareFiles(['file:///a.md'])).toBe('cancelled');
  });

  it('resolves for text', async () => {
    await expect(share.shareText('Try Quillstep')).resolves.toBeUndefined();
  });
});

it('rejects when the share sheet cannot open', async () => {
  ShareSheet.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareFiles(['file:///a.md'])).rejects.toThrow('not_available');
});
