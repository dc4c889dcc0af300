import { pushChannel } from './pushChannel';
import NativePushChannel from './specs/NativePushChannel';

jest.mock('./specs/NativePushChannel', () => ({
  takeTappedMessage: jest.fn(),
  onTap: jest.fn(() => ({ remove: jest.fn() })),
}));

const nativeModule = jest.mocked(NativePushChannel);
const message = {
  title: 'WETH/USDC is out of range',
  body: '',
  link: 'rangebell://position/1',
};

async function emitTap() {
  await nativeModule.onTap.mock.lastCall?.[0]();
}

it('reads the tapped message when the native module signals a tap', async () => {
  const listener = jest.fn();
  nativeModule.takeTappedMessage.mockResolvedValue(message);
  pushChannel.onTap(listener);

  await emitTap();

  expect(listener).toHaveBeenCalledWith(message);
});

it('ignores a tap that was already taken as the launch message', async () => {
  const listener = jest.fn();
  nativeModule.takeTappedMessage.mockResolvedValue(null);
  pushChannel.onTap(listener);

  await emitTap();

  expect(listener).not.toHaveBeenCalled();
});
