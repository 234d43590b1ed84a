// Runs @actual-app/api for start-official-engine.ts. Each IPC message is one call.
const api = require('@actual-app/api');

let engine;

const methods = {
  ...api,
  init: async (config) => void (engine = await api.init(config)),
  callHandler: (name, args) => engine.send(name, args),
  selectRows: (sql, parameters) => engine.db.runQuery(sql, parameters, true),
};

process.on('message', async ({ id, method, args }) => {
  try {
    process.send({ id, result: await methods[method](...args) });
  } catch (error) {
    process.send({ id, error: `${method} failed: ${error?.message ?? JSON.stringify(error)}` });
  }
});
process.on('disconnect', () => process.exit());
