import { screen } from '@testing-library/react-native';

import { AppDialog } from '@components/common/AppDialog';
import { sizes } from '@styles/tokens';

import { OUTER_LAYER, renderOverlay } from './renderOverlay';

it('limits the width of its background on an iPad', async () => {
  renderOverlay(
    <AppDialog isVisible onDismiss={jest.fn()}>
      {null}
    </AppDialog>
  );

  expect(await screen.findByTestId(OUTER_LAYER)).toHaveStyle({ width: sizes.maxDialogWidth });
});
