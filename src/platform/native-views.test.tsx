import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { MenuView } from '@expo/ui/community/menu';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DatePicker } from './date-picker';
import { Menu } from './menu';

const mockShowMenu = jest.fn();

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));
jest.mock('@expo/ui/community/menu', () => ({
  MenuView: jest.fn(({ ref, children }) => {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ show: mockShowMenu }));
    return children;
  }),
}));

describe('DatePicker', () => {
  const date = new Date(2026, 2, 14);

  async function renderDatePicker(mode = 'date') {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };
    await render(<DatePicker mode={mode} value={date} colorScheme="dark" {...handlers} />);
    return { ...handlers, nativeProps: DateTimePicker.mock.lastCall[0] };
  }

  test('reports the picked date', async () => {
    const { nativeProps, onChange } = await renderDatePicker();
    nativeProps.onValueChange({}, date);
    expect(onChange).toHaveBeenCalledWith(date);
  });

  test('follows the theme of the app', async () => {
    expect((await renderDatePicker()).nativeProps.themeVariant).toBe('dark');
  });

  if (Platform.OS === 'ios') {
    test.each([
      ['date', 'inline'],
      ['time', 'spinner'],
    ])('displays a %s as %s', async (mode, display) => {
      expect((await renderDatePicker(mode)).nativeProps.display).toBe(display);
    });

    test('stays open after a change', async () => {
      const { nativeProps, onClose } = await renderDatePicker();
      nativeProps.onValueChange({}, date);
      expect(onClose).not.toHaveBeenCalled();
    });
  } else {
    test.each(['onValueChange', 'onDismiss'])('closes the dialog after %s', async (eventName) => {
      const { nativeProps, onClose } = await renderDatePicker();
      nativeProps[eventName]({}, date);
      expect(onClose).toHaveBeenCalled();
    });
  }
});

describe('Menu', () => {
  async function renderMenu(items) {
    await render(
      <Menu accessibilityLabel="Sort" items={items}>
        <Text>Newest</Text>
      </Menu>,
    );
    return MenuView.mock.lastCall[0];
  }

  test('selects the pressed item among items with the same title', async () => {
    const items = [jest.fn(), jest.fn()].map((onSelect) => ({ title: 'Stout', onSelect }));
    const { actions, onPressAction } = await renderMenu(items);
    onPressAction({ nativeEvent: { event: actions[1].id } });
    expect(items.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 1]);
  });

  test('gives a state to choices only', async () => {
    const { actions } = await renderMenu([{ isSelected: true }, { isSelected: false }, {}]);
    expect(actions.map(({ state }) => state)).toEqual(['on', 'off', undefined]);
  });

  test('marks a destructive item', async () => {
    const { actions } = await renderMenu([{ title: 'Delete', isDestructive: true }]);
    expect(actions[0].attributes.destructive).toBe(true);
  });

  if (Platform.OS === 'ios') {
    test('labels the native trigger', async () => {
      expect((await renderMenu([])).accessibilityLabel).toBe('Sort');
    });
  } else {
    test('opens from a labelled button', async () => {
      await renderMenu([]);
      await userEvent.press(screen.getByRole('button', { name: 'Sort' }));
      expect(mockShowMenu).toHaveBeenCalled();
    });
  }
});
