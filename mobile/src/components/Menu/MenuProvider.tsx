import { createContext, type ReactNode, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Menu, type MenuOptions } from './Menu';

type ShowMenu = (options: MenuOptions) => void;

const MenuContext = createContext<ShowMenu>(() => {
  throw new Error('useMenu requires a MenuProvider');
});

/** Shows one action menu above `children`. A menu item may open the next menu. */
export function MenuProvider({ children }: { children: ReactNode }) {
  const [menu, setMenu] = useState<{ id: number; options: MenuOptions } | null>(null);
  const lastMenuId = useRef(0);

  const showMenu = useCallback<ShowMenu>(options => {
    Keyboard.dismiss();
    lastMenuId.current += 1;
    setMenu({ id: lastMenuId.current, options });
  }, []);

  return (
    <MenuContext value={showMenu}>
      <View aria-hidden={menu !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {menu && (
        <Menu
          key={menu.id}
          {...menu.options}
          onClosed={() => setMenu(current => (current === menu ? null : current))}
        />
      )}
    </MenuContext>
  );
}

export function useMenu(): ShowMenu {
  return useContext(MenuContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
