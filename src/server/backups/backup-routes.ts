import type { FastifyInstance } from 'fastify';
import type { BackupStatus } from '../../rules/records/backup-status';
import { mayAdminister } from '../../rules/records/permissions';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';
import { accountOf, type Services, sessionOf } from '../access/auth';
import type { AutomaticBackups } from './automatic-backups';

const TURNED_OFF: BackupStatus = { automatic: false, lastAt: null, problem: null, sharesDisk: false };

export function backupRoutes(app: FastifyInstance, { database }: Services, backups?: AutomaticBackups): void {
  app.get('/backups', (request) => {
    const { user } = accountOf(database, sessionOf(request));
    if (!mayAdminister(user.role)) throw new Refusal('forbidden', message('shell.backups.adminsOnly'));
    return backups?.status ?? TURNED_OFF;
  });
}
