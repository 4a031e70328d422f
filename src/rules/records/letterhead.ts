/** A property has one letterhead, and every device knows its id, so it is found without being listed anywhere. */
export const letterheadId = (propertyId: string): string => `1e77e4ad${propertyId.slice(8)}`;
