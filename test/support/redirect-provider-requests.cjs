// Preloaded into a sync server under test, which has the addresses of four bank providers built in. Every TLS connection
// becomes a plain connection to PROVIDER_MOCK_PORT on loopback, and a connection to any other host throws.
const net = require('node:net');
const tls = require('node:tls');

const LOOPBACK_ADDRESS = '127.0.0.1';

const connectSocket = net.Socket.prototype.connect;

net.Socket.prototype.connect = function connectToLoopback(...args) {
  // `net.connect` passes its arguments as one array.
  const [{ host }] = args.flat();
  if (host !== LOOPBACK_ADDRESS) {
    throw new Error(`host must be ${LOOPBACK_ADDRESS}, received ${host}`);
  }
  return connectSocket.apply(this, args);
};

tls.connect = function connectToMock() {
  const socket = net.connect({ host: LOOPBACK_ADDRESS, port: Number(process.env.PROVIDER_MOCK_PORT) });
  return socket.once('connect', () => socket.emit('secureConnect'));
};

// The Pluggy route and its SDK log each failure that a test arranges.
console.error = () => {};
