/** A directed graph of strings. */
export class Graph {
  private readonly targetsBySource = new Map<string, string[]>();

  addEdge(source: string, target: string): void {
    this.targetsBySource.set(source, [...(this.targetsBySource.get(source) ?? []), target]);
  }

  /** The result includes `sources`. */
  findReachable(sources: string[]): Set<string> {
    const nodes = new Set(sources);
    for (const node of nodes) this.targetsBySource.get(node)?.forEach((target) => nodes.add(target));
    return nodes;
  }
}
