import type { RpcMethods, RpcPeer } from '@/domain/rpc';

/** A worker as its parent sees it. The host closes `peer` when the worker dies. */
export interface Thread<Methods extends RpcMethods> {
  peer: RpcPeer<Methods>;
  /** Stops the worker and its children, and rejects its pending calls with `reason`. */
  terminate(reason: Error): void;
}
