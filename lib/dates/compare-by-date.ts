type DatedRecord = { id: string; date: string; localDate: string };

const compareStrings = (first: string, second: string) => (first < second ? -1 : first > second ? 1 : 0);

/** A total order, oldest first, that does not depend on the order of entry. */
export function compareByDate(first: DatedRecord, second: DatedRecord): number {
  return (
    compareStrings(first.localDate, second.localDate) ||
    compareStrings(first.date, second.date) ||
    compareStrings(first.id, second.id)
  );
}
