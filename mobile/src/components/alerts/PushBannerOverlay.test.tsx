import { getPositionLink } from '@rangebell/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithApp } from '../../../../test/mobile/renderWithApp';
import PushBannerOverlay from './PushBannerOverlay';

jest.useFakeTimers();

async function receivePushes(positionIds: string[]) {
  const { device } = await renderWithApp(<PushBannerOverlay />);
  act(() =>
    positionIds.forEach((positionId, index) =>
      device.pushChannel.onReceive.emit({
        title: `Push ${index}`,
        body: 'Body',
        link: getPositionLink(positionId),
      }),
    ),
  );
}

function listTitles() {
  return screen.queryAllByText(/^Push/).map(title => title.props.children);
}

test('stacks the three newest pushes', async () => {
  await receivePushes(['a', 'b', 'c', 'd']);

  expect(listTitles()).toEqual(['Push 3', 'Push 2', 'Push 1']);
});

test('a push replaces an older one about the same position', async () => {
  await receivePushes(['a', 'a']);

  expect(listTitles()).toEqual(['Push 1']);
});

test('Dismiss hides only its own banner', async () => {
  await receivePushes(['a', 'b']);

  fireEvent.press(screen.getAllByLabelText('Dismiss')[0]);

  expect(listTitles()).toEqual(['Push 0']);
});

test('a banner hides after eight seconds', async () => {
  await receivePushes(['a']);

  act(() => jest.advanceTimersByTime(8000));

  expect(listTitles()).toEqual([]);
});
