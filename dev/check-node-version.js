// Plain JavaScript, so that it runs on any Node version.
const [major, minor] = process.versions.node.split('.').map(Number);
const isSupported = major > 24 || (major === 24 && minor >= 3) || (major === 22 && minor >= 19);

if (!isSupported) {
  console.error(
    `Node ${process.versions.node} is not supported. Install Node 24 (24.3 or later) and run "npm ci" again.`,
  );
  process.exit(1);
}
