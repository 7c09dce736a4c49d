import type { SyncedRow } from '@/db/synced-tables';

/** Records which version each write was made on, to tell an earlier write from a later or concurrent one. */
export function createWriteHistory() {
  const ancestorsByVersion = new Map<string, Set<string>>();
  const getVersion = (row: SyncedRow) => JSON.stringify(row);
  const getAncestors = (row: SyncedRow) => ancestorsByVersion.get(getVersion(row)) ?? new Set<string>();
  const writtenRows: SyncedRow[] = [];

  return {
    writtenRows,

    addWrite(row: SyncedRow, baseRow: SyncedRow | undefined): void {
      const ancestors = baseRow ? [getVersion(baseRow), ...getAncestors(baseRow)] : [];
      ancestorsByVersion.set(getVersion(row), new Set(ancestors));
      writtenRows.push(row);
    },

    /** True when replacement is row itself, or a later or concurrent write. */
    canReplace(row: SyncedRow, replacement: SyncedRow | undefined): boolean {
      if (!replacement || !ancestorsByVersion.has(getVersion(replacement))) return false;
      return !getAncestors(row).has(getVersion(replacement));
    },
  };
}
