// The text that every screen shows while the server is unreachable.
export const OFFLINE_MESSAGE = 'Offline – showing saved data'
