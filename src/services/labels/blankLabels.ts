import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { labelClaims, preprintedLabels } from '../../db/schema/syncedTables';
import { insertRecords } from '../../db/writeRecords';
import { i18n } from '../../i18n';
import type { RandomSource } from '../../types/device';
import type { PreprintedLabel } from '../../types/drafts';
import type { AccountContext } from '../accountContext';
import { createLabelPayload, type LabelCode } from './labelCodes';
import type { LabelContent } from './labelLayout';
import { createRandomShortCode, createShortCode, findUsedShortCodes } from './shortCodes';

/** Returns a label to preview. It is unknown to the account until `issueBlankLabels` stores it. */
export function createLabelCandidate(random: RandomSource): PreprintedLabel {
  return { id: random.createUuid(), shortCode: createRandomShortCode(random) };
}

export function createBlankLabelContent({ id, shortCode }: PreprintedLabel): LabelContent {
  return { payload: createLabelPayload(id), shortCode, projectName: i18n.t('common.appName') };
}

async function replaceUsedCandidates(
  tx: Transaction,
  candidates: PreprintedLabel[],
): Promise<PreprintedLabel[]> {
  const candidateCodes = candidates.map((candidate) => candidate.shortCode);
  const usedCodes = new Set(await findUsedShortCodes(tx.db, candidateCodes));
  const labels: PreprintedLabel[] = [];
  for (let label of candidates) {
    while (usedCodes.has(label.shortCode)) {
      label = { id: tx.random.createUuid(), shortCode: await createShortCode(tx) };
    }
    usedCodes.add(label.shortCode);
    labels.push(label);
  }
  return labels;
}

/**
 * Stores and returns the labels to print. A candidate whose short code is in use is replaced by a new
 * label, so printing again never puts one label on two bags.
 */
export function issueBlankLabels(
  { database }: AccountContext,
  candidates: PreprintedLabel[],
): Promise<PreprintedLabel[]> {
  return database.write(async (tx) => {
    const labels = await replaceUsedCandidates(tx, candidates);
    const records = labels.map((label) => ({ ...label, createdAt: tx.now }));
    await insertRecords(tx, 'preprintedLabels', records);
    return labels;
  });
}

function hasCode(code: LabelCode): SQL {
  return code.kind === 'id'
    ? eq(preprintedLabels.id, code.id)
    : eq(preprintedLabels.shortCode, code.shortCode);
}

/** A label with a claim is not blank, even if the claim's entry is deleted. */
export async function findBlankLabel(
  { database }: AccountContext,
  code: LabelCode,
): Promise<PreprintedLabel | null> {
  const [label] = await database.read((db) =>
    db
      .select({ id: preprintedLabels.id, shortCode: preprintedLabels.shortCode })
      .from(preprintedLabels)
      .leftJoin(labelClaims, eq(labelClaims.labelId, preprintedLabels.id))
      .where(and(hasCode(code), isNull(labelClaims.id))),
  );
  return label ?? null;
}
