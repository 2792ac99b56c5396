import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { BottomSheet } from '@components/common/BottomSheet';
import { sizes, spacing } from '@styles/tokens';

import { BOTTOM_INSET, INNER_LAYER, OUTER_LAYER, renderOverlay } from './renderOverlay';

beforeEach(async () => {
  renderOverlay(
    <BottomSheet isVisible title="Export" onDismiss={jest.fn()}>
      {null}
    </BottomSheet>
  );
  await screen.findByText('Export');
});

it('limits the width of its background on an iPad', () => {
  expect(screen.getByTestId(OUTER_LAYER)).toHaveStyle({ width: sizes.maxContentWidth });
});

it('keeps its content clear of the home bar', () => {
  expect(screen.getByTestId(INNER_LAYER)).toHaveStyle({ paddingBottom: spacing.lg + BOTTOM_INSET });
});

it('leaves no space for the home bar above the keyboard', async () => {
  const endCoordinates = { screenX: 0, screenY: 1000, width: 1032, height: 376 };

  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

  expect(screen.getByTestId(INNER_LAYER)).toHaveStyle({ paddingBottom: spacing.lg });
});
