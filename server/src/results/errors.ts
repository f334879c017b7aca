/** The file as a whole cannot be read; none of its rows is imported. */
export class ResultsFileError extends Error {}

/** One row cannot be read; it is skipped and the other rows are imported. */
export class ResultsRowError extends Error {}
