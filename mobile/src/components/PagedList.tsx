import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedItem, Button, ListGroup } from './ui';

const PAGE_SIZE = 40;

interface PagedListProps<Item> {
  items: Item[];
  initialCount: number;
  children: (item: Item, index: number) => ReactElement;
}

/** An animated ListGroup of the first rows, with a button for more. An item that is added later is never hidden. */
export function PagedList<Item extends { id: string }>({
  items,
  initialCount,
  children,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [hiddenIds, setHiddenIds] = useState(() => new Set(items.slice(initialCount).map(({ id }) => id)));
  const isHidden = ({ id }: Item, index: number): boolean => index >= initialCount && hiddenIds.has(id);
  const hiddenItems = items.filter(isHidden);

  return (
    <ListGroup>
      {items.map(
        (item, index) => !isHidden(item, index) && <AnimatedItem key={item.id}>{children(item, index)}</AnimatedItem>,
      )}
      {hiddenItems.length > 0 && (
        <Button
          label={t('actions.showMoreRows', { rowCount: Math.min(hiddenItems.length, PAGE_SIZE) })}
          variant="ghost"
          size="small"
          className="bg-surface"
          onPress={() => setHiddenIds(new Set(hiddenItems.slice(PAGE_SIZE).map(({ id }) => id)))}
        />
      )}
    </ListGroup>
  );
}
