import { findVisit } from '../../database/fieldwork';
import type { VisitKey } from '../../database/readings';
import type { LocationVisit } from '../../domain/records';
import type { CryptoProvider } from '../../services/crypto/CryptoProvider';
import type { CommandScope } from '../runCommand';

/** Returns a version 8 UUID. The server's `derive_visit_id` must return the same one. */
async function deriveVisitId(crypto: CryptoProvider, key: VisitKey): Promise<string> {
  const digest = await crypto.hashText(`${key.eventId}:${key.locationId}`);
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

/** Returns the stored visit, or a new one, with `changes` applied. It writes nothing. */
export async function buildVisit(
  { transaction, account, crypto, now }: CommandScope,
  changes: VisitKey & Partial<LocationVisit>,
): Promise<LocationVisit> {
  const visit = (await findVisit(transaction, changes.eventId, changes.locationId)) ?? {
    id: await deriveVisitId(crypto, changes),
    outcome: 'open' as const,
    outcomeReason: '',
    unstableReason: '',
    observations: '',
    lat: null,
    lon: null,
    accuracyM: null,
    isLowAccuracy: false,
  };
  return { ...visit, ...changes, updatedBy: account.id, updatedAt: now };
}
