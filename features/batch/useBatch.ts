import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { computeBatchTotals, type BatchItem, type BatchTotals } from '@/domain/batch/batchJob';
import { useServices } from '@/hooks/useServices';
import { BatchSession } from '@/services/batch/BatchSession';

export type BatchPhase = 'empty' | 'ready' | 'running' | 'stopped' | 'finished';

export interface Batch {
  session: BatchSession;
  items: BatchItem[];
  totals: BatchTotals;
  phase: BatchPhase;
}

/** A batch that was stopped before its first output is ready again: its list and settings can be changed. */
function getIdlePhase(items: BatchItem[], { counts }: BatchTotals, hasStarted: boolean): BatchPhase {
  if (items.length === 0) return 'empty';
  if (hasStarted && counts.queued === 0) return 'finished';
  return counts.done > 0 ? 'stopped' : 'ready';
}

/** Creates the screen's batch. Unmounting stops it and deletes its files. */
export function useBatch(): Batch {
  const services = useServices();
  const [session] = useState(() => new BatchSession(services));
  useEffect(() => () => void session.discardFiles(), [session]);
  const items = useStore(session.queue.store, (state) => state.items);
  const isRunning = useStore(session.queue.store, (state) => state.isRunning);
  const hasStarted = useStore(session.queue.store, (state) => state.hasStarted);
  const totals = computeBatchTotals(items);
  return { session, items, totals, phase: isRunning ? 'running' : getIdlePhase(items, totals, hasStarted) };
}
