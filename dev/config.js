// Addresses of the local backend. The dev app bundles this file, so it imports nothing from Node.
export const PROJECT_ID = 'demo-rigday'
export const LOOPBACK_HOST = '127.0.0.1'

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  functionsInspector: 9230,
  hub: 4400,
  objectStore: 9400,
  pushRelay: 9401,
  preview: 8081,
}
