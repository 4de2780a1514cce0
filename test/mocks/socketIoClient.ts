import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();
  disconnect = jest.fn();

  constructor(readonly options: { auth: (send: (auth: object) => void) => void }) {
    super();
  }

  override off() {
    return this.removeAllListeners();
  }
}

export const io = jest.fn((_url: string, options) => new FakeSocket(options));

export function getLatestSocket(): FakeSocket {
  return io.mock.results.at(-1)!.value;
}
