/** A browser makes no copy of a picked file. */
export function clearPickedFiles() {}
