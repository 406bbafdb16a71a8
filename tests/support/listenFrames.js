// Encodes and decodes the gRPC frames of Firestore's Listen responses.
import protobuf from 'protobufjs'

const HEADER_BYTES = 5
// Firestore limits a document to 1 MiB.
const MAX_MESSAGE_BYTES = 2_000_000

// The fields of google.firestore.v1.ListenResponse that the proxies read or write.
const SCHEMA = `syntax = "proto3";
  message ListenResponse {
    TargetChange target_change = 2;
    DocumentChange document_change = 3;
    DocumentRemove document_remove = 6;
  }
  message TargetChange { int32 type = 1; repeated int32 target_ids = 2; }
  message DocumentChange { Document document = 1; repeated int32 target_ids = 5; }
  message DocumentRemove { string document = 1; repeated int32 removed_target_ids = 2; }
  message Document { string name = 1; }`

const ListenResponse = protobuf.parse(SCHEMA).root.lookupType('ListenResponse')

export function encodeFrame(response) {
  const message = ListenResponse.encode(response).finish()
  const header = Buffer.alloc(HEADER_BYTES)
  header.writeUInt32BE(message.length, 1)
  return Buffer.concat([header, message])
}

/** Returns each whole frame of `buffer` as `{ bytes, response }`, and the `remainder`. Throws on a damaged frame. */
export function decodeFrames(buffer) {
  const frames = []
  let remainder = buffer
  while (remainder.length >= HEADER_BYTES) {
    const messageBytes = remainder.readUInt32BE(1)
    if (remainder[0] !== 0 || messageBytes === 0 || messageBytes > MAX_MESSAGE_BYTES) {
      throw new Error(`Invalid gRPC frame header ${remainder.toString('hex', 0, HEADER_BYTES)}`)
    }
    if (remainder.length < HEADER_BYTES + messageBytes) break

    const bytes = remainder.subarray(0, HEADER_BYTES + messageBytes)
    frames.push({ bytes, response: ListenResponse.decode(bytes.subarray(HEADER_BYTES)) })
    remainder = remainder.subarray(bytes.length)
  }
  return { frames, remainder }
}
