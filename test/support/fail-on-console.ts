import { format } from 'node:util';

// A logged error or warning fails its test. A test that expects one replaces the method with `jest.spyOn`.
const loggedErrors = [];

for (const methodName of ['error', 'warn']) {
  console[methodName] = (...args) => loggedErrors.push(new Error(`console.${methodName}: ${format(...args)}`));
}

function throwFirstLoggedError() {
  const [firstError] = loggedErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
}

afterEach(throwFirstLoggedError);
afterAll(throwFirstLoggedError);
