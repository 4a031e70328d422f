// Parses and stores the pages of a first download. Their records stay here, and the page's thread gets only the rest.
import type { Stored } from '../../rules/records/records';
import { LocalDatabase } from './local-database';
import type { Job, Outcome } from './page-worker';

const parsed = new Map<number, Stored[]>();
let database: LocalDatabase | undefined;

async function work(job: Job): Promise<unknown> {
  if (job.kind === 'parse') {
    const { records, ...rest } = JSON.parse(new TextDecoder().decode(job.bytes)) as { records: Stored[] };
    parsed.set(job.pageId, records);
    return rest;
  }
  database ??= new LocalDatabase(job.owner);
  const records = parsed.get(job.pageId) as Stored[];
  parsed.delete(job.pageId);
  return job.kind === 'page'
    ? database.storePage({ ...job.page, records }, job.asked)
    : database.storeHistory({ ...job.page, records }, job.asked);
}

addEventListener('message', ({ data, ports: [port] }: MessageEvent<Job>) => {
  const answer = (outcome: Outcome) => port?.postMessage(outcome);
  work(data).then(
    (result) => answer({ result }),
    ({ name, message }: Error) => answer({ failure: message || name }),
  );
});
