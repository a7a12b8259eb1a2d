export function sumBy<Item>(items: readonly Item[], getValue: (item: Item, index: number) => number): number {
  return items.reduce((total, item, index) => total + getValue(item, index), 0);
}
