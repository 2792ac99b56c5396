export type RemoteFlags = { freeExportsPerDay: number };

/** The app has no server, so the flags are bundled. */
export const REMOTE_FLAGS: RemoteFlags = { freeExportsPerDay: 1 };
