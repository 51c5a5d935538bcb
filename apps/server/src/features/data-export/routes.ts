import { getLocalDate, type Instant, type Professional } from '@tutor/domain';
import { defineAccountRoute, type Route } from '../../http/route';
import { createSignedUrl } from '../../http/signed-urls';
import { exportUrlSchema } from './schemas';
import { runSnapshotTransaction } from './snapshot';
import { writeArchive } from './write-archive';

const DOWNLOAD_PATH = '/v1/exports/:token';

// A download holds a database connection. These limit a client that stops reading and one that reads slowly.
const IDLE_TIMEOUT_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;

function getArchiveName({ timezone }: Professional, now: Instant): string {
  return `export-${getLocalDate(now, timezone)}.zip`;
}

export const dataExportRoutes: Route[] = [
  defineAccountRoute({
    method: 'POST',
    path: '/v1/export-url',
    summary: "Create a signed URL for downloading all of the account's data",
    response: exportUrlSchema,
    handle: async ({ services, account }) => ({
      url: await createSignedUrl(services, account, DOWNLOAD_PATH),
      fileName: getArchiveName(account.professional, services.clock.getNow()),
    }),
  }),
  defineAccountRoute({
    method: 'GET',
    path: DOWNLOAD_PATH,
    summary: "Download all of the account's data as a ZIP file",
    isSigned: true,
    handle: ({ ctx, services, account }) =>
      runSnapshotTransaction(services, account.professional, async (snapshot) => {
        ctx.attachment(getArchiveName(account.professional, snapshot.exportedAt));
        ctx.respond = false;
        ctx.res.setTimeout(IDLE_TIMEOUT_MS);
        // The status is already sent, so the client learns of a failure from the aborted connection.
        await writeArchive(snapshot, ctx.res, DOWNLOAD_TIMEOUT_MS).catch((error: unknown) =>
          services.logger.warn({ err: error }, 'Export was aborted'),
        );
      }),
  }),
];
