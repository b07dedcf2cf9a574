import { AccessibilityInfo, PixelRatio, StyleSheet } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { control, createAppContext, press, renderApp, text } from '@/testing/render-app';

// What a browser does by itself, and a phone only when it is told.

async function openMemberEditor() {
  renderApp(await createAppContext());
  await press('Create your first member');
  return control('Name');
}

test("text follows the phone's text size once, and a heading's line stops growing with it", async () => {
  expect(PixelRatio.getFontScale()).toBe(2);
  const field = await openMemberEditor();
  const title = screen.getAllByRole('heading')[0];
  const sizeOf = ({ props }) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
    return [props.allowFontScaling, fontSize, lineHeight];
  };

  expect(sizeOf(field)).toEqual([false, 32, 32 * 1.35]);
  expect(sizeOf(title)).toEqual([false, 22 * 1.2, 22 * 1.2 * 1.35]);
});

test("a field's error is spoken as it appears, and again with the field", async () => {
  await openMemberEditor();
  await press('Save');

  await waitFor(() => expect(screen.getByLabelText('Name').props.accessibilityHint).toBeTruthy());
  const error = screen.getByLabelText('Name').props.accessibilityHint;
  await text(error);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(error, {
    queue: true,
  });
});

test("a sheet takes the screen reader's focus, and closes on its escape gesture", async () => {
  renderApp(await createAppContext());
  for (const label of ['More', 'Settings', /^Country/]) await press(label);
  await control('Search');
  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalled());

  const [sheet] = screen.UNSAFE_getAllByProps({ role: 'dialog' });
  expect(sheet.props.collapsable).toBe(false);
  act(() => sheet.props.onAccessibilityEscape());
  expect(screen.queryByLabelText('Search')).toBeNull();
});
