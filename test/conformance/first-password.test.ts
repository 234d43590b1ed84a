import { startSyncServer } from '../../dev/server/start-sync-server';
import { bootstrapServer, fetchSignedInUser } from '../../src/core/server/account-requests';
import { createTestDirectory } from '../support/test-paths';

describe('bootstrapServer', () => {
  const PASSWORD = 'first password';
  let server, firstToken;

  beforeAll(async () => {
    server = await startSyncServer({ dataDirectory: createTestDirectory(), hasPassword: false });
    firstToken = await bootstrapServer(server.connection, PASSWORD);
  });

  afterAll(() => server.stop());

  const fetchUser = (token) => fetchSignedInUser({ ...server.connection, token });

  it('signs in to a new server', async () => {
    expect(await fetchUser(firstToken)).toMatchObject({ loginMethod: 'password' });
  });

  it('signs in when an earlier attempt has set the same password', async () => {
    const token = await bootstrapServer(server.connection, PASSWORD);

    expect(await fetchUser(token)).toMatchObject({ loginMethod: 'password' });
  });

  it('reports that the server already has another password', async () => {
    await expect(bootstrapServer(server.connection, 'other')).rejects.toMatchObject({
      code: 'serverAlreadyBootstrapped',
    });
  });
});
