import type { ReactElement } from 'react';
import type { IconGlyph } from './Icon';
import { ListGroup, ListRow } from './List';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ items, ...sheet }: Omit<SheetProps, 'children'> & { items: MenuItem[] }): ReactElement {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {items.map(({ isDestructive, onPress, ...content }) => (
          <ListRow
            key={content.title}
            {...content}
            iconTone={isDestructive ? 'danger' : 'plain'}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
