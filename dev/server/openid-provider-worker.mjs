// oidc-provider is an ES module, which Jest cannot load, so it runs in its own process.
import Provider from 'oidc-provider';

const { issuer, client } = JSON.parse(process.argv[2]);
const { hostname, port } = new URL(issuer);

const provider = new Provider(issuer, {
  clients: [client],
  claims: { email: ['email'], profile: ['preferred_username'] },
  findAccount: (_context, accountId) => ({
    accountId,
    claims: () => ({ sub: accountId, preferred_username: accountId }),
  }),
});
provider.use((context, next) => {
  // The provider's built-in pages would load a font from Google.
  context.set('Content-Security-Policy', "style-src 'unsafe-inline'");
  return next();
});
provider.listen(Number(port), hostname);
