import { act, renderHook } from '@testing-library/react-native';
import { useOverlays } from './overlay-context';
import { OverlayHost } from './overlay-host';

// The real sheet needs a navigator.
jest.mock('./sheet', () => ({ Sheet: 'Sheet' }));

test('a confirmation that another one replaces is declined', async () => {
  const { requestConfirmation } = renderHook(useOverlays, { wrapper: OverlayHost }).result.current;
  const request = { title: 'Discard changes?', message: 'They are not saved.', confirmLabel: 'Discard' };
  const answers = [];
  act(() => answers.push(requestConfirmation(request)));

  act(() => answers.push(requestConfirmation(request)));

  expect(await answers[0]).toBe(false);
});
