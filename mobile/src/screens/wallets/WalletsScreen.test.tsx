import type { NetworkScan } from '@rangebell/core';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  buildFolder,
  buildPosition,
  buildWallet,
  WALLET_ADDRESS,
} from '../../../../test/fixtures';
import {
  fillField,
  pressButton,
  runVoiceOverAction,
} from '../../../../test/mobile/interactions';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import {
  createWallet,
  deleteWallet,
  retryWalletScan,
  updateWalletLabel,
} from '../../api/wallets';
import WalletsScreen from './WalletsScreen';

jest.mock('../../api/wallets', () => ({
  ...jest.requireActual('../../api/wallets'),
  createWallet: jest.fn(),
  deleteWallet: jest.fn(),
  retryWalletScan: jest.fn(),
  updateWalletLabel: jest.fn(),
}));

const SESSION = expect.anything();

function buildScan(overrides: Partial<NetworkScan> = {}): NetworkScan {
  return { state: 'done', positionCount: 0, missingCount: 0, ...overrides };
}

async function submitWallet(text: string) {
  await fillField('Wallet address', text);
  await pressButton('Add wallet');
}

describe('adding a wallet', () => {
  test('a possible private key is refused and cleared from the field', async () => {
    await renderWithApp(WalletsScreen);

    await submitWallet(`0x${'ab'.repeat(32)}`);

    expect(screen.getByText('Not a valid address')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wallet address')).toHaveDisplayValue('');
    expect(createWallet).not.toHaveBeenCalled();
  });

  test('a 33-character label gets a message and stays in the field', async () => {
    await renderWithApp(WalletsScreen);
    await fillField('Label (optional)', 'x'.repeat(33));

    await submitWallet(WALLET_ADDRESS);

    expect(screen.getByText(/at most 32 characters/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('x'.repeat(33))).toBeOnTheScreen();
    expect(createWallet).not.toHaveBeenCalled();
  });

  test('an offline write is refused and keeps the address', async () => {
    await renderWithApp(WalletsScreen, { isOnline: false });

    await submitWallet(WALLET_ADDRESS);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByDisplayValue(WALLET_ADDRESS)).toBeOnTheScreen();
    expect(createWallet).not.toHaveBeenCalled();
  });

  test('a failed write can be submitted again without retyping', async () => {
    jest.mocked(createWallet).mockRejectedValueOnce(new Error('rejected'));
    await renderWithApp(WalletsScreen);
    await submitWallet(`${WALLET_ADDRESS} Main`);
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();

    await pressButton('Add wallet');

    expect(createWallet).toHaveBeenNthCalledWith(2, SESSION, {
      address: WALLET_ADDRESS,
      label: 'Main',
    });
    expect(screen.getByLabelText('Wallet address')).toHaveDisplayValue('');
  });
});

describe('a wallet card', () => {
  test('shows the value and counts unpriced positions apart', async () => {
    const positions = [1000, 2000, null].map((valueUsd, index) =>
      buildPosition({ valueUsd, positionKey: `${index}` }),
    );

    await renderWithApp(WalletsScreen, { wallets: [buildWallet()], positions });

    expect(screen.getByTestId('wallet-card')).toHaveTextContent(
      /\$3,0003 positions1 unpriced/,
    );
  });

  test('shows the progress of a scan', async () => {
    const wallet = buildWallet({
      scanState: 'scanning',
      networkScans: { base: buildScan({ positionCount: 4 }), bnb: buildScan() },
    });

    await renderWithApp(WalletsScreen, { wallets: [wallet] });

    expect(screen.getByText('Scanning: 2 of 8 networks')).toBeOnTheScreen();
    expect(screen.getByText('4 found')).toBeOnTheScreen();
  });

  test('names each failure and never reports a failed scan as empty', async () => {
    const networkScans = {
      polygon: buildScan({ state: 'unreachable' }),
      base: buildScan({ state: 'incomplete', missingCount: 1 }),
    };

    await renderWithApp(WalletsScreen, {
      wallets: [buildWallet({ scanState: 'failed', networkScans })],
    });

    expect(screen.getByText("Couldn't reach Polygon")).toBeOnTheScreen();
    expect(
      screen.getByText('1 position on Base could not be listed'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No positions found/)).toBeNull();
  });

  test('retries a failed scan', async () => {
    await renderWithApp(WalletsScreen, {
      wallets: [buildWallet({ scanState: 'failed' })],
    });

    await pressButton('Retry');

    expect(retryWalletScan).toHaveBeenCalledWith(SESSION, WALLET_ADDRESS);
  });

  test('says when the wallet is checked less often', async () => {
    await renderWithApp(WalletsScreen, {
      wallets: [buildWallet({ throttled: true })],
    });

    expect(screen.getByText(/checked less often/)).toBeOnTheScreen();
  });
});

describe('editing a wallet', () => {
  test('an emptied label is saved as null', async () => {
    await renderWithApp(WalletsScreen, { wallets: [buildWallet()] });
    await pressButton(/Main/);

    await fillField('Label', ' ');
    await pressButton('Save label');

    expect(updateWalletLabel).toHaveBeenCalledWith(SESSION, {
      address: WALLET_ADDRESS,
      label: null,
    });
  });

  test('the VoiceOver escape gesture closes the sheet', async () => {
    await renderWithApp(WalletsScreen, { wallets: [buildWallet()] });
    await pressButton(/Main/);

    await fireEventAsync(
      await screen.findByLabelText('Main'),
      'accessibilityEscape',
    );

    expect(screen.queryByText('Save label')).toBeNull();
  });

  test('the sheet keeps an edited label when discarding is declined', async () => {
    const { device } = await renderWithApp(WalletsScreen, {
      wallets: [buildWallet()],
    });
    device.confirmAction.mockResolvedValue(false);
    await pressButton(/Main/);
    await fillField('Label', 'Ledger');

    await fireEventAsync(screen.getByLabelText('Main'), 'accessibilityEscape');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Ledger');
  });

  test("deleting names and removes the wallet's own folder", async () => {
    const walletFolder = buildFolder({
      id: 'own',
      name: 'Treasury',
      kind: 'by_wallet',
      ruleValue: WALLET_ADDRESS,
    });
    const { device } = await renderWithApp(WalletsScreen, {
      wallets: [buildWallet()],
      folders: [buildFolder(), walletFolder],
    });

    await runVoiceOverAction(/Main/, 'delete');

    expect(device.confirmAction).toHaveBeenCalledWith(
      expect.objectContaining({
        message: expect.stringContaining('the folder “Treasury”'),
      }),
    );
    expect(deleteWallet).toHaveBeenCalledWith(SESSION, {
      address: WALLET_ADDRESS,
      folderIds: ['own'],
    });
  });

  test('a canceled confirmation deletes nothing', async () => {
    const { device } = await renderWithApp(WalletsScreen, {
      wallets: [buildWallet()],
    });
    device.confirmAction.mockResolvedValue(false);

    await runVoiceOverAction(/Main/, 'delete');

    expect(deleteWallet).not.toHaveBeenCalled();
  });
});
