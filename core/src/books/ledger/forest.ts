/** Things that have turned out to be one. Each group is led by its root. */
export class Forest<Item> {
  private readonly parents = new Map<Item, Item>();

  rootOf(item: Item): Item {
    let root = item;
    while (this.parents.has(root)) root = this.parents.get(root) as Item;
    return root;
  }

  /** Puts one's group under the other's root. */
  join(item: Item, other: Item): void {
    const [root, otherRoot] = [this.rootOf(item), this.rootOf(other)];
    if (root !== otherRoot) this.parents.set(root, otherRoot);
  }

  isRoot(item: Item): boolean {
    return !this.parents.has(item);
  }

  /** All that are not the root of their group. */
  followers(): Item[] {
    return [...this.parents.keys()];
  }
}
