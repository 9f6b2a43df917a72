// The web client belongs to the server that served it.
export const loadServer = async () => location.origin;

export const saveServer = null;
