import {ENTRY_FLAGS, type EntryFlag, isProofRequired} from '@dinavaravu/domain';
import {and, eq} from 'drizzle-orm';
import {entryRepository, mediaRepository} from '../../db/repositories';
import {entries, type EntryRow, media} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';

type ProofFields = {id: string} & Partial<
  Pick<EntryRow, 'method' | 'proofKey'>
>;

type EntryAnnotations = Pick<
  EntryRow,
  'flags' | 'flagsCheckedAt' | 'flagsCheckedBy'
>;

const listByProofKey = entryRepository.prepareLookup(entries.proofKey);
const listMediaByHash = mediaRepository.prepareLookup(media.sha256);

/** Annotations are not synced, so they do not stamp the entry. */
export function annotateEntry(
  {db, business}: BusinessContext,
  id: string,
  annotations: Partial<EntryAnnotations>,
): void {
  db.update(entries)
    .set(annotations)
    .where(and(eq(entries.businessId, business.id), eq(entries.id, id)))
    .run();
}

export function evaluateProofFlags(
  context: BusinessContext,
  entry: ProofFields,
): {proof_missing: boolean; duplicate_proof: boolean} {
  const photo =
    entry.proofKey && mediaRepository.findById(context, entry.proofKey);
  if (!photo) {
    return {
      proof_missing: Boolean(entry.proofKey) || isProofRequired(entry.method),
      duplicate_proof: false,
    };
  }
  const isDuplicate = listMediaByHash(context, photo.sha256)
    .flatMap(({id}) => listByProofKey(context, id))
    .some(other => other.id !== entry.id && !other.voidedAt);
  return {proof_missing: false, duplicate_proof: isDuplicate};
}

/** A photo usually arrives after its entry, which was stored with `proof_missing`. */
export function refreshProofFlags(
  context: BusinessContext,
  proofKey: string,
): void {
  for (const entry of listByProofKey(context, proofKey)) {
    const conditions: Partial<Record<EntryFlag, boolean>> = evaluateProofFlags(
      context,
      entry,
    );
    annotateEntry(context, entry.id, {
      flags: ENTRY_FLAGS.filter(
        flag => conditions[flag] ?? entry.flags.includes(flag),
      ),
      flagsCheckedAt: conditions.duplicate_proof ? null : entry.flagsCheckedAt,
    });
  }
}
