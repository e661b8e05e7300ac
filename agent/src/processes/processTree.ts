import type { ProcessEntry } from './processList';

/** A group's processes and all their descendants, also those that moved to a group of their own. */
export function treeOfGroup(processes: ProcessEntry[], groupId: number): ProcessEntry[] {
  const tree = new Set(processes.filter((entry) => entry.groupId === groupId));
  // A Set's iterator also visits what is added on the way.
  for (const { pid } of tree) {
    for (const entry of processes) {
      if (entry.parentPid === pid || entry.groupId === pid) tree.add(entry);
    }
  }
  return [...tree];
}
