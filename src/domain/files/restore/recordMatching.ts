/** A record that differs between this phone and the file. */
export type Conflict<Item> = { phone: Item; file: Item };

export type Comparison<Item> = {
  /** In the file only. */
  additions: Item[];
  conflicts: Conflict<Item>[];
};

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Deep equality of JSON values, whatever the order of their keys. */
function areValuesEqual(left: unknown, right: unknown): boolean {
  if (!isObject(left) || !isObject(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every(key => areValuesEqual(left[key], right[key]))
  );
}

export function indexById<Item extends { id: string }>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

/** Matched records conflict when `selectContent` gives unequal values. */
export function compareById<Item extends { id: string }>(
  phoneItems: Item[],
  fileItems: Item[],
  selectContent: (item: Item) => unknown = item => item,
): Comparison<Item> {
  const phoneItemsById = indexById(phoneItems);
  const comparison: Comparison<Item> = { additions: [], conflicts: [] };
  for (const file of fileItems) {
    const phone = phoneItemsById.get(file.id);
    if (!phone) {
      comparison.additions.push(file);
    } else if (!areValuesEqual(selectContent(phone), selectContent(file))) {
      comparison.conflicts.push({ phone, file });
    }
  }
  return comparison;
}
