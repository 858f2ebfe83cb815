import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Pressable, type View } from 'react-native';

import type { MenuItem, MenuProps } from '@/services/native-views';

import { createDialogButton, createElement, showModal } from './dom';

const MENU_WIDTH = 240;
const ITEM_HEIGHT = 44;
const MARGIN = 8;

function createMenuItem(item: MenuItem, index: number): HTMLElement {
  const button = createDialogButton(item.title, String(index), item.isDestructive);
  return Object.assign(button, { role: 'menuitem', ariaCurrent: item.isSelected ? 'true' : null });
}

async function showMenu(
  { accessibilityLabel: ariaLabel, items }: Omit<MenuProps, 'children'>,
  anchor: { right: number; bottom: number },
): Promise<void> {
  const dialog = createElement(
    'dialog',
    { className: 'stand-in-menu', ariaLabel, tabIndex: -1, autofocus: true },
    [createElement('div', { role: 'menu', ariaLabel }, items.map(createMenuItem))],
  );
  const maxTop = window.innerHeight - items.length * ITEM_HEIGHT - MARGIN;
  dialog.style.top = `${Math.max(MARGIN, Math.min(anchor.bottom + MARGIN, maxTop))}px`;
  dialog.style.left = `${Math.max(MARGIN, anchor.right - MENU_WIDTH)}px`;
  dialog.style.width = `${MENU_WIDTH}px`;
  // A click on the backdrop targets the dialog itself.
  dialog.onclick = ({ target }) => target === dialog && dialog.close();

  const selectedIndex = await showModal(dialog);
  if (selectedIndex !== '') items[Number(selectedIndex)]?.onSelect();
}

export function Menu({ children, ...menu }: MenuProps): ReactNode {
  const triggerRef = useRef<ComponentRef<typeof View>>(null);

  function openMenu(): void {
    triggerRef.current?.measureInWindow((x, y, width, height) => {
      void showMenu(menu, { right: x + width, bottom: y + height });
    });
  }

  return (
    <Pressable
      ref={triggerRef}
      role="button"
      aria-label={menu.accessibilityLabel}
      onPress={openMenu}
    >
      {children}
    </Pressable>
  );
}
