/** For work whose failure loses nothing, because it is tried again or tidied up later. */
export const quietly = <T>(work: Promise<T>): Promise<T | null> => work.catch(() => null);
