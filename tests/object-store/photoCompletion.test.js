// The built backend, in the emulator, with a real S3-compatible server.
import { testMediaFlow } from '../integration/backend/support/testMediaFlow.js'

testMediaFlow()
