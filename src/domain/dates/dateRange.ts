/** Local `YYYY-MM-DD` dates. Both ends are inclusive. */
export type DateRange = { from: string; to: string };
