import * as domain from '@tutor/domain';
import { getRow } from '../../database/read-rows';
import { saveChanges } from '../../database/save-changes';
import type { WriteTransaction } from '../../database/write-transaction';

export async function createAnnotation(
  transaction: WriteTransaction,
  input: domain.CreateAnnotationInput,
): Promise<void> {
  const video = await getRow(transaction, 'videos', input.videoId);
  await saveChanges(transaction, domain.createAnnotation({ video, input }));
}

export async function updateAnnotation(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateAnnotationInput,
): Promise<void> {
  const annotation = await getRow(transaction, 'annotations', id);
  const video = await getRow(transaction, 'videos', annotation.videoId);
  await saveChanges(transaction, domain.updateAnnotation({ video, annotation, input }));
}

export async function deleteAnnotation(transaction: WriteTransaction, id: string): Promise<void> {
  const annotation = await getRow(transaction, 'annotations', id);
  await saveChanges(transaction, domain.deleteRow('annotations', annotation.id));
}

export async function createAnalysis(transaction: WriteTransaction, input: domain.CreateAnalysisInput): Promise<void> {
  const video = await getRow(transaction, 'videos', input.videoId);
  await saveChanges(transaction, domain.createAnalysis({ video, input, now: transaction.editedAt }));
}

export async function updateAnalysis(
  transaction: WriteTransaction,
  id: string,
  input: domain.UpdateAnalysisInput,
): Promise<void> {
  const analysis = await getRow(transaction, 'analyses', id);
  await saveChanges(transaction, domain.updateAnalysis({ analysis, input }));
}

export async function deleteAnalysis(transaction: WriteTransaction, id: string): Promise<void> {
  const analysis = await getRow(transaction, 'analyses', id);
  await saveChanges(transaction, domain.deleteRow('analyses', analysis.id));
}
