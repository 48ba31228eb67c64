import { Buffer } from 'node:buffer';
import Share from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => Share.open.mockResolvedValue({ success: true, message: 'com.whatsapp' }));

test('resolves to true when the text is shared', async () => {
  await expect(share.shareText('Bora jogar?')).resolves.toBe(true);
  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Bora jogar?', failOnCancel: false });
});

test('resolves to false when the user cancels', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  await expect(share.shareText('Bora jogar?')).resolves.toBe(false);
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('activityError'));
  await expect(share.shareText('Bora jogar?')).rejects.toThrow('activityError');
});

test('shares JSON as a named UTF-8 file', async () => {
  const json = '{"name":"João ⚽"}';

  await share.shareJsonFile({ name: 'dados.json', json });

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: [`data:application/json;base64,${Buffer.from(json).toString('base64')}`],
    filenames: ['dados.json'],
  });
});
