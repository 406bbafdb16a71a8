// The messages for a missing prerequisite and a busy port.
import { readFile } from 'node:fs/promises'
import express from 'express'
import { LOOPBACK_HOST, PORTS } from '../../config.js'
import { startServer } from '../../servers/startServer.js'
import { assertCommandInstalled, assertPortFree } from './startupChecks.js'

test('names a missing prerequisite', async () => {
  await expect(assertCommandInstalled('absent-command', 'Java')).rejects.toThrow(
    'Java is required, but "absent-command" is not on PATH.',
  )
})

test('names a busy port until it is released', async () => {
  const { port, stop } = await startServer(express(), { host: LOOPBACK_HOST, port: 0 })
  const checkPort = () => assertPortFree({ host: LOOPBACK_HOST, port, serverName: 'firestore' })

  await expect(checkPort().finally(stop)).rejects.toThrow(`Port ${port} (firestore) is in use.`)
  await expect(checkPort()).resolves.toBeUndefined()
})

test.each(['auth', 'firestore', 'functions', 'hub'])('PORTS agrees with firebase.dev.json on %s', async (name) => {
  const { emulators } = JSON.parse(await readFile(new URL('../../../firebase.dev.json', import.meta.url), 'utf8'))

  expect(emulators[name]).toEqual({ host: LOOPBACK_HOST, port: PORTS[name] })
})
