// The object store contract against a real S3-compatible server.
import { readObjectStoreConfig } from '../../backend/src/services/objectStore.js'
import { testObjectStoreContract } from './testObjectStoreContract.js'

testObjectStoreContract(readObjectStoreConfig(process.env))
