/** Returns `items` with or without `item`. */
export function setMembership<Item>(items: readonly Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}
