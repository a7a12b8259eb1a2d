export const MAX_CODE_LENGTH = 16;
export const SYMBOL_COUNT = 256;

export interface HuffmanCode {
  /** As in a DHT segment: the number of codes of each length, then the symbols in code order. */
  definition: number[];
  codes: Uint16Array;
  lengths: Uint8Array;
}

/** Returns the number of leaves at each depth of a Huffman tree. `weights` is in ascending order. */
function countLeavesByDepth(weights: number[]): number[] {
  const nodeWeights = [...weights];
  const parents: number[] = [];
  let nextLeaf = 0;
  let nextBranch = weights.length;
  const takeLightestNode = (): number => {
    const isLeaf = nextLeaf < weights.length && !(nodeWeights[nextBranch] < nodeWeights[nextLeaf]);
    return isLeaf ? nextLeaf++ : nextBranch++;
  };
  while (nodeWeights.length < 2 * weights.length - 1) {
    const [first, second] = [takeLightestNode(), takeLightestNode()];
    parents[first] = parents[second] = nodeWeights.length;
    nodeWeights.push(nodeWeights[first] + nodeWeights[second]);
  }
  const depths = nodeWeights.map(() => 0);
  for (let node = nodeWeights.length - 2; node >= 0; node--) depths[node] = depths[parents[node]] + 1;
  const counts = new Array<number>(Math.max(MAX_CODE_LENGTH, ...depths) + 1).fill(0);
  for (let leaf = 0; leaf < weights.length; leaf++) counts[depths[leaf]]++;
  return counts;
}

/** ITU-T T.81, figure K.3. */
function limitCodeLengths(counts: number[]): void {
  for (let length = counts.length - 1; length > MAX_CODE_LENGTH; length--) {
    while (counts[length] > 0) {
      let shorterLength = length - 2;
      while (counts[shorterLength] === 0) shorterLength--;
      counts[length] -= 2;
      counts[length - 1]++;
      counts[shorterLength + 1] += 2;
      counts[shorterLength]--;
    }
  }
}

export function createHuffmanCode(frequencies: Uint32Array): HuffmanCode {
  const symbols = [...frequencies.keys()].filter((symbol) => frequencies[symbol] > 0);
  symbols.sort((first, second) => frequencies[second] - frequencies[first]);
  // JPEG forbids a code of all one bits, so a leaf of weight zero takes it.
  const counts = countLeavesByDepth([...symbols.map((symbol) => frequencies[symbol]), 0].reverse());
  limitCodeLengths(counts);
  counts[counts.findLastIndex((count) => count > 0)]--;

  const codes = new Uint16Array(SYMBOL_COUNT);
  const lengths = new Uint8Array(SYMBOL_COUNT);
  for (let length = 1, code = 0, index = 0; length <= MAX_CODE_LENGTH; length++, code <<= 1) {
    for (const end = index + counts[length]; index < end; index++) {
      codes[symbols[index]] = code++;
      lengths[symbols[index]] = length;
    }
  }
  return { definition: [...counts.slice(1, MAX_CODE_LENGTH + 1), ...symbols], codes, lengths };
}
