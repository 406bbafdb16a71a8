// Selectors over server data, without unsent changes. optimisticSelectors.js adds those.
export * from './stored/accountSelectors.js'
export * from './stored/downloadSelectors.js'
export * from './stored/eventSelectors.js'
export * from './stored/itemSelectors.js'
export * from './stored/resultSelectors.js'
