// A database that is put back uses its seqs and versions again, so neither tells which history a record belongs to.

/** One history of the server: the last mark, `<epoch>.<seq>`, of each of its latest epochs, oldest first. */
export type Lineage = readonly string[];

export const MOST_EPOCHS = 100;

export const epochOf = (mark: string): string => mark.split('.')[0] ?? '';
export const seqOf = (mark: string): number => Number(mark.split('.')[1] ?? 0);

/** Empty for a device that holds nothing yet. */
export const tipOf = (lineage: Lineage): string => lineage.at(-1) ?? '';

export const lastOfEachEpoch = (marks: Lineage): string[] => [
  ...new Map(marks.map((mark) => [epochOf(mark), mark])).values(),
];

export const joined = (one: Lineage, other: Lineage): Lineage =>
  lastOfEachEpoch([...one, ...other].sort((a, b) => seqOf(a) - seqOf(b))).slice(-MOST_EPOCHS);

export const reaches = (lineage: Lineage, mark: string): boolean =>
  lineage.some((own) => epochOf(own) === epochOf(mark) && seqOf(own) >= seqOf(mark));

/** Whether one leads up to the other, so that their versions can be compared. */
export const areOneHistory = (one: Lineage, other: Lineage): boolean =>
  reaches(one, tipOf(other)) || reaches(other, tipOf(one));
