/** Everything stored under this key goes when the stop or the account is deleted. */
export const stopFolder = (ownerId: string, stopId: string): string => `${ownerId}/${stopId}`;
