/** What the server tells admins about its automatic backups. */
export interface BackupStatus {
  automatic: boolean;
  /** The instant of the newest one. */
  lastAt: string | null;
  /** Why the latest attempt made none. */
  problem: 'noRoom' | 'failed' | null;
  /** They are on the same disk as the database. */
  sharesDisk: boolean;
}
