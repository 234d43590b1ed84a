import { encodeSyncRequest } from './encode-sync-request';
import { EPOCH_TIMESTAMP } from './timestamp';

describe('encodeSyncRequest', () => {
  it('rejects to encode plaintext for an encrypted budget', async () => {
    const request = { fileId: 'file', groupId: 'group', keyId: 'key', since: EPOCH_TIMESTAMP, messages: [] };

    await expect(encodeSyncRequest(request, null)).rejects.toThrow('cipher is required for keyId key');
  });
});
