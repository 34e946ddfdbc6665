import type { OutboxItem } from '../../database/outbox';
import { shareBytes } from '../../services/files/sharing';
import type { Workspace } from '../Workspace';

export function exportItem({ services }: Workspace, item: OutboxItem): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(item, null, 2));
  return shareBytes(
    services,
    `unsynced-${item.summary.slice(0, 60)}.json`,
    'application/json',
    bytes,
  );
}
