import { LiveSocket } from './liveSocket';

function connectSocket() {
  const createSocket = jest.fn().mockImplementation(() => ({ send: jest.fn(), close: jest.fn() }));
  const onSignal = jest.fn();
  const liveSocket = new LiveSocket({ createSocket }, 'https://api.test', 'test-token', onSignal);
  liveSocket.connect();
  const getSocket = () => createSocket.mock.results.at(-1)!.value;
  return { liveSocket, createSocket, onSignal, getSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is the first message, and is not in the URL', () => {
  const { createSocket, getSocket } = connectSocket();

  getSocket().onopen();

  expect(createSocket.mock.calls).toEqual([['wss://api.test/sync/live']]);
  expect(getSocket().send.mock.calls).toEqual([['test-token']]);
});

test('a message signals a pull', () => {
  const { onSignal, getSocket } = connectSocket();

  getSocket().onmessage();

  expect(onSignal).toHaveBeenCalledTimes(1);
});

test('a dropped socket reconnects within 3 seconds, without a signal', () => {
  const { createSocket, onSignal, getSocket } = connectSocket();

  getSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(3000);

  expect(createSocket).toHaveBeenCalledTimes(2);
  expect(onSignal).not.toHaveBeenCalled();
});

test('a second failure in a row waits longer than 3 seconds', () => {
  const { createSocket, getSocket } = connectSocket();
  getSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(3000);

  getSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(3000);

  expect(createSocket).toHaveBeenCalledTimes(2);
});

test('a refused token signals a pull, which finds out why', () => {
  const { onSignal, getSocket } = connectSocket();

  getSocket().onclose({ code: 4403 });

  expect(onSignal).toHaveBeenCalledTimes(1);
});

test('connecting again closes the previous socket', () => {
  const { liveSocket, getSocket } = connectSocket();
  const previousSocket = getSocket();

  liveSocket.connect();

  expect(previousSocket.close).toHaveBeenCalledTimes(1);
  expect(previousSocket.onclose).toBeNull();
});

test('disconnecting cancels a scheduled retry', () => {
  const { liveSocket, createSocket, getSocket } = connectSocket();
  getSocket().onclose({ code: 1006 });

  liveSocket.disconnect();
  jest.advanceTimersByTime(600_000);

  expect(createSocket).toHaveBeenCalledTimes(1);
});
