import { MenuView, type MenuAction, type MenuComponentRef } from '@expo/ui/community/menu';
import { useRef, type ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';

import type { MenuItem, MenuProps } from '@/services/native-views';

const PRESSED_STYLE = { opacity: 0.6 };

function toMenuAction({ title, isDestructive, isSelected }: MenuItem, index: number): MenuAction {
  const action: MenuAction = {
    id: String(index),
    title,
    attributes: { destructive: isDestructive },
  };
  // An action with a `state` is announced as a choice instead of a button.
  if (isSelected !== undefined) action.state = isSelected ? 'on' : 'off';
  return action;
}

export function Menu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const menuRef = useRef<MenuComponentRef>(null);

  return (
    <MenuView
      ref={menuRef}
      accessibilityLabel={accessibilityLabel}
      actions={items.map(toMenuAction)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {Platform.OS === 'android' ? (
        // The library's Android trigger has no role, label, keyboard focus or pressed state.
        <Pressable
          role="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => menuRef.current?.show()}
          style={({ pressed }) => pressed && PRESSED_STYLE}
        >
          {children}
        </Pressable>
      ) : (
        children
      )}
    </MenuView>
  );
}
